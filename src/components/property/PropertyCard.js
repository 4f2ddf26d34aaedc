import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../common/Badge';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** @param {{ property: import('../../services/apiTypes').components['schemas']['Property'] }} props */
export default function PropertyCard({ property, onPress }) {
  const { t } = useTranslation();
  const facts = [
    t('properties.unitCount', { count: property.unit_count }),
    t('properties.target', { count: property.target_days }),
  ];

  return (
    <Card style={styles.card}>
      <ListRow
        title={property.name}
        subtitle={facts.join(' · ')}
        leading={<IconTile icon="business" tone={property.archived ? 'neutral' : 'blue'} size={44} />}
        trailing={property.archived ? <Badge label={t('properties.archived')} /> : undefined}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4 },
});
