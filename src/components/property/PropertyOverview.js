import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Divider from '../common/Divider';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SummaryCard from '../common/SummaryCard';
import PropertyAverages from '../portfolio/PropertyAverages';
import CountRow from './CountRow';

export default function PropertyOverview({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { propertyId: property.id };
  const contactText = [property.address, property.contact_phone].filter(Boolean).join(' · ');

  return (
    <>
      {property.archived && <Banner tone="amber" icon="archive" message={t('properties.detail.archived')} />}
      <SummaryCard>
        <CountRow
          counts={[
            { label: t('units.title'), value: property.unit_count },
            { label: t('properties.detail.activeTurns'), value: property.open_turn_count },
            { label: t('properties.detail.targetDays'), value: property.target_days },
          ]}
        />
        {contactText !== '' && (
          <>
            <Divider />
            <AppText variant="metadata">{contactText}</AppText>
          </>
        )}
      </SummaryCard>
      <PropertyAverages propertyId={property.id} />
      {!property.archived && (
        <ListGroup>
          <ListRow
            title={t('properties.detail.scheduling')}
            subtitle={t('properties.detail.schedulingHint')}
            leading={<IconTile icon="calendar" tone="violet" />}
            onPress={() => navigation.navigate('PropertyScheduling', params)}
          />
          <ListRow
            title={t('setup.import')}
            subtitle={t('properties.detail.importHint')}
            leading={<IconTile icon="document-text" tone="green" />}
            onPress={() => navigation.navigate('Import', params)}
          />
        </ListGroup>
      )}
    </>
  );
}
