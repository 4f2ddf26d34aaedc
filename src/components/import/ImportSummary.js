import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRent } from '../../utils/rent';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Divider from '../common/Divider';
import SummaryCard from '../common/SummaryCard';
import CountRow from '../property/CountRow';

/** @param {{ preview: import('../../services/apiTypes').components['schemas']['ImportPreview'] }} props */
export default function ImportSummary({ sourceName, preview }) {
  const { t } = useTranslation();
  const describeUnits = (count) => t('properties.unitCount', { count });
  const describeRent = (cents) => t('import.summary.rent', { amount: formatRent(cents) });
  const printedTotals = [
    preview.printed_unit_count !== null && describeUnits(preview.printed_unit_count),
    preview.printed_market_rent_cents !== null && describeRent(preview.printed_market_rent_cents),
  ];

  return (
    <>
      <SummaryCard>
        <AppText variant="label" numberOfLines={1}>
          {sourceName}
        </AppText>
        <View>
          <AppText variant="figure">{describeUnits(preview.unit_count)}</AppText>
          {preview.total_market_rent_cents > 0 && (
            <AppText color="secondaryText">{describeRent(preview.total_market_rent_cents)}</AppText>
          )}
        </View>
        <Divider />
        <CountRow
          counts={[
            { label: t('import.summary.new'), value: preview.new_unit_count },
            { label: t('import.summary.changed'), value: preview.changed_unit_count },
            { label: t('import.summary.unchanged'), value: preview.unchanged_unit_count },
          ]}
        />
      </SummaryCard>
      {preview.totals_match === true && <Banner tone="green" message={t('import.summary.totalsMatch')} />}
      {preview.totals_match === false && (
        <Banner
          tone="amber"
          message={t('import.summary.totalsDiffer', { totals: printedTotals.filter(Boolean).join(', ') })}
        />
      )}
      {preview.missing_rent_count > 0 && (
        <Banner tone="amber" message={t('import.summary.missingRent', { count: preview.missing_rent_count })} />
      )}
    </>
  );
}
