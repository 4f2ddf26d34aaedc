import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePropertyFilter } from '../../hooks/usePropertyFilter';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';

const ICONS_BY_COUNT_NAME = {
  created_property_count: 'business',
  created_unit_count: 'home',
  updated_unit_count: 'create',
  created_turn_count: 'calendar',
  updated_turn_count: 'swap-horizontal',
};

export default function ImportResultStep({ result }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setPropertyId } = usePropertyFilter();
  const countNames = Object.keys(ICONS_BY_COUNT_NAME).filter((name) => result[name] > 0);
  const hasTurns = result.created_turn_count + result.updated_turn_count > 0;
  useAnnouncement(t('import.result.title'));

  function openBoard() {
    // A remembered filter could hide the imported turns.
    setPropertyId(null);
    navigation.popTo('Tabs', { screen: 'Board' });
  }

  return (
    <Screen
      title={t('import.title')}
      footer={
        <>
          {hasTurns && <Button label={t('import.result.openBoard')} onPress={openBoard} />}
          <Button variant={hasTurns ? 'secondary' : 'primary'} label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon="checkmark"
          tone="green"
          title={t('import.result.title')}
          message={t('import.result.message')}
        />
        {countNames.length > 0 && (
          <ListGroup>
            {countNames.map((name) => (
              <ListRow
                key={name}
                accessible
                title={t(`import.result.counts.${name}`)}
                leading={<IconTile icon={ICONS_BY_COUNT_NAME[name]} tone="green" />}
                trailing={<AppText variant="cardTitle">{result[name]}</AppText>}
              />
            ))}
          </ListGroup>
        )}
        {result.skipped_turn_count > 0 && (
          <Banner tone="amber" message={t('import.result.skipped', { count: result.skipped_turn_count })} />
        )}
      </ScrollContent>
    </Screen>
  );
}
