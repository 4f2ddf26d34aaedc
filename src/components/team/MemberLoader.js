import { useTranslation } from 'react-i18next';

import { useListPropertiesQuery } from '../../store/api/propertyApi';
import { useListMembersQuery } from '../../store/api/teamApi';
import EmptyState from '../common/EmptyState';
import QueryContent from '../common/QueryContent';
import Screen from '../common/Screen';

/** Renders `children({ member, properties, refetch })`, or a screen with the loading, error or not-found state. */
export default function MemberLoader({ userId, isModal, children }) {
  const { t } = useTranslation();
  const membersQuery = useListMembersQuery();
  const propertiesQuery = useListPropertiesQuery();
  const member = membersQuery.data?.items.find(({ user_id: id, email }) => id === userId && email);

  if (member && propertiesQuery.data) {
    return children({ member, properties: propertiesQuery.data.items, refetch: membersQuery.refetch });
  }
  return (
    <Screen isModal={isModal} title={t('team.member.title')}>
      <QueryContent query={member ? propertiesQuery : membersQuery} skeletonShape="rows">
        {() => <EmptyState icon="person-outline" tone="neutral" title={t('errors.not_found')} />}
      </QueryContent>
    </Screen>
  );
}
