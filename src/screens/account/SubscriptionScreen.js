import { useTranslation } from 'react-i18next';

import PlanOptions from '../../components/account/PlanOptions';
import PlanSummary from '../../components/account/PlanSummary';
import IconTile from '../../components/common/IconTile';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionHeader from '../../components/common/SectionHeader';
import { useGetSubscriptionQuery } from '../../store/api/billingApi';

const FEATURES = [
  { name: 'properties', icon: 'business', tone: 'blue' },
  { name: 'team', icon: 'people', tone: 'violet' },
  { name: 'records', icon: 'shield-checkmark', tone: 'green' },
];

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  const subscriptionQuery = useGetSubscriptionQuery();

  return (
    <Screen title={t('subscription.title')}>
      <QueryContent query={subscriptionQuery} skeletonShape="summary">
        {(subscription) => (
          <ScrollContent onRefresh={subscriptionQuery.refetch}>
            <PlanSummary subscription={subscription} />
            <SectionHeader title={t('subscription.features.title')} />
            <ListGroup>
              {FEATURES.map(({ name, icon, tone }) => (
                <ListRow
                  key={name}
                  title={t(`subscription.features.${name}.title`)}
                  subtitle={t(`subscription.features.${name}.subtitle`)}
                  leading={<IconTile icon={icon} tone={tone} />}
                />
              ))}
            </ListGroup>
            <PlanOptions subscription={subscription} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
