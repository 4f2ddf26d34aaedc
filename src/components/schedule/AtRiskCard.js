import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import { useCauseDescription } from './useCauseDescription';

export default function AtRiskCard({ blocker }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeCause = useCauseDescription();
  const descriptions = blocker.causes.map((cause) => describeCause(blocker, cause));

  return (
    <ListGroup>
      <ListRow
        title={`${t('common.unit', { number: blocker.unit_number })} · ${blocker.property_name}`}
        subtitle={descriptions.map(({ title }) => title).join('\n')}
        leading={<IconTile icon={descriptions[0].icon} tone={descriptions[0].tone} />}
        onPress={() => navigation.navigate('TurnDetail', { turnId: blocker.turn_id })}
      />
    </ListGroup>
  );
}
