import { useTranslation } from 'react-i18next';

import { useListPropertiesQuery } from '../../store/api/propertyApi';
import { useListMembersQuery } from '../../store/api/teamApi';
import MissingRecordScreen from '../common/MissingRecordScreen';

/** Renders `children({ member, properties, refetch })`, or a screen with the loading, error or not-found state. */
export default function MemberLoader({ userId, isModal = false, children }) {
  const { t } = useTranslation();
  const membersQuery = useListMembersQuery();
  const propertiesQuery = useListPropertiesQuery();
  const member = membersQuery.data?.items.find(({ user_id: id, email }) => id === userId && email);

  if (member && propertiesQuery.data) {
    return children({ member, properties: propertiesQuery.data.items, refetch: membersQuery.refetch });
  }
  return (
    <MissingRecordScreen
      isModal={isModal}
      title={t('team.member.title')}
      query={member ? propertiesQuery : membersQuery}
    />
  );
}
