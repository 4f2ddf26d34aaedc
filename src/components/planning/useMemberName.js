import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { useListMembersQuery } from '../../store/api/teamApi';

/** Returns the name to show for the member `userId`. It is undefined without one, and until the team has loaded. */
export function useMemberName(userId) {
  const { t } = useTranslation();
  const session = useSession();
  const { data } = useListMembersQuery();
  return userId === session.userId ? t('common.you') : data?.items.find((member) => member.user_id === userId)?.name;
}
