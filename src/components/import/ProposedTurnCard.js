import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import Banner from '../common/Banner';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import OptionRow from '../common/OptionRow';
import { describeChange } from './describeChange';

/** @param {{ turn: import('../../services/apiTypes').components['schemas']['ImportTurn'] }} props */
export default function ProposedTurnCard({ turn, isSelected, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatValue = (date) => formatDate(date, 'withYear');
  const lines = [
    [turn.turn_id ? t('import.turns.newDates') : t('import.turns.newTurn'), turn.property_name]
      .filter(Boolean)
      .join(' · '),
    t('import.turns.moveOut', { date: describeChange(turn.previous_move_out_date, turn.move_out_date, formatValue) }),
    turn.lease_date &&
      t('import.turns.leaseDate', { date: describeChange(turn.previous_lease_date, turn.lease_date, formatValue) }),
  ];

  return (
    <Card style={styles.card}>
      <OptionRow
        role="checkbox"
        title={t('common.unit', { number: turn.unit_number })}
        subtitle={lines.filter(Boolean).join('\n')}
        leading={
          turn.turn_id ? <IconTile icon="swap-horizontal" tone="amber" /> : <IconTile icon="calendar" tone="green" />
        }
        isSelected={isSelected}
        onPress={onPress}
      />
      {turn.warnings.map((warning) => (
        <View key={warning} style={styles.warning}>
          <Banner tone="amber" message={t(`import.warnings.${warning}`)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  warning: { paddingBottom: 10 },
});
