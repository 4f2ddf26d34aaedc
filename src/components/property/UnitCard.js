import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import Badge from '../common/Badge';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import StageBadge from '../turn/StageBadge';

/** @param {{ unit: import('../../services/apiTypes').components['schemas']['Unit'] }} props */
export default function UnitCard({ unit, onPress }) {
  const { t } = useTranslation();
  const { formatDollars } = useFormatter();
  const rentText =
    unit.market_rent_cents > 0 ? t('units.rent', { amount: formatDollars(unit.market_rent_cents) }) : t('units.noRent');
  const archivedBadge = unit.archived ? <Badge label={t('properties.archived')} /> : undefined;

  return (
    <Card style={styles.card}>
      <ListRow
        title={t('common.unit', { number: unit.number })}
        titleColor={unit.archived ? 'secondaryText' : 'text'}
        subtitle={[unit.floor_plan, rentText].filter(Boolean).join(' · ')}
        trailing={unit.open_turn_id ? <StageBadge stage={unit.open_turn_stage} /> : archivedBadge}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
