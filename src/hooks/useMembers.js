import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useListMembersQuery } from '../store/api/teamApi';

/** Resolves the user ids in a manager's data. `getMemberName` gives "Unassigned" for a null id. */
export function useMembers() {
  const { t } = useTranslation();
  const members = useListMembersQuery().data?.items;

  return useMemo(() => {
    const membersById = new Map(members?.map((member) => [member.user_id, member]));

    function getMemberName(userId) {
      if (!userId) {
        return t('common.unassigned');
      }
      return membersById.has(userId) ? membersById.get(userId).name || t('common.formerUser') : t('common.teamMember');
    }

    return { findMember: (userId) => membersById.get(userId), getMemberName };
  }, [members, t]);
}
