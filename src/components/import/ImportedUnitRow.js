import { useTranslation } from 'react-i18next';

import { formatRent } from '../../utils/rent';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import { describeChange } from './describeChange';

const CHANGE_TONES = { new: 'green', changed: 'amber', unchanged: 'neutral' };

export default function ImportedUnitRow({ row, showsProperty }) {
  const { t } = useTranslation();
  const facts = [
    showsProperty && row.property_name,
    describeChange(row.previous_floor_plan, row.floor_plan, String),
    describeChange(row.previous_market_rent_cents, row.market_rent_cents, formatRent),
  ];

  return (
    <ListRow
      title={t('common.unit', { number: row.number })}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={<Badge tone={CHANGE_TONES[row.change]} label={t(`import.units.changes.${row.change}`)} />}
    />
  );
}
