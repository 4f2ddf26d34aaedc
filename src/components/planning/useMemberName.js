import { useTranslation } from 'react-i18next';

import { useMembers } from '../../hooks/useMembers';
import { useSession } from '../../hooks/useSession';

/** Returns the name to show for the member `userId`. It is undefined without one, and until the team has loaded. */
export function useMemberName(userId) {
  const { t } = useTranslation();
  const session = useSession();
  const { findMember } = useMembers();
  return userId === session.userId ? t('common.you') : findMember(userId)?.name;
}
