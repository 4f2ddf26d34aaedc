import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useGetAccountQuery } from '../../store/api/accountApi';
import AppText from '../common/AppText';
import SectionHeader from '../common/SectionHeader';
import SummaryCard from '../common/SummaryCard';
import PlanBadge from './PlanBadge';

export default function PlanSummary({ subscription }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { data: account } = useGetAccountQuery();
  const { plan_status: planStatus, trial_days_left: dayCount } = subscription;

  return (
    <SummaryCard>
      <SectionHeader
        title={account?.organization.name ?? t('common.appName')}
        trailing={<PlanBadge planStatus={planStatus} />}
      />
      {planStatus === 'trial' ? (
        <View accessible style={styles.figure}>
          <AppText variant="figure">{dayCount}</AppText>
          <AppText variant="strong">{t('subscription.daysLeft', { count: dayCount })}</AppText>
        </View>
      ) : (
        <AppText variant="display">{t(`subscription.headlines.${planStatus}`)}</AppText>
      )}
      <AppText color="secondaryText">
        {t(`subscription.messages.${planStatus}`, { time: formatTimestamp(subscription.trial_ends_at) })}
      </AppText>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
