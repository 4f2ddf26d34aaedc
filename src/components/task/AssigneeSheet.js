import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { useListMembersQuery } from '../../store/api/teamApi';
import { translateError } from '../../utils/errors';
import Avatar from '../common/Avatar';
import Banner from '../common/Banner';
import OptionRow from '../common/OptionRow';
import QueryContent from '../common/QueryContent';
import Sheet from '../common/Sheet';

const ROLE_ORDER = ['vendor', 'tech', 'sm', 'pm'];

/**
 * Chooses who does a task of `trade`, in one tap. `onSelect(userId)` receives null for "Unassigned". It
 * may save the choice: the sheet closes when it resolves, and shows the error when it rejects.
 * `getDetail(member)` may add a text to a member's row.
 */
export default function AssigneeSheet({ trade, assigneeId, isClearable = true, getDetail, onSelect, onClose }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const membersQuery = useListMembersQuery();
  const { submit, isSubmitting, error } = useSubmission(async (selectedId) => {
    await onSelect(selectedId);
    onClose();
  });
  const getOptionProps = (optionId) => ({
    isSelected: optionId === assigneeId,
    disabled: isSubmitting,
    onPress: () => submit(optionId),
  });

  return (
    <Sheet
      title={t('common.assignTo')}
      subtitle={t(`trades.${trade}`)}
      onClose={onClose}
      footer={error && <Banner tone="red" message={translateError(t, error)} />}
    >
      <QueryContent query={membersQuery} skeletonShape="rows">
        {({ items }) => (
          <View role="radiogroup" aria-label={t('common.assignTo')}>
            {listCandidates(items, trade).map((member) => (
              <OptionRow
                key={member.user_id}
                title={member.user_id === userId ? t('common.you') : member.name}
                subtitle={[t(`roles.${member.role}`), getDetail?.(member)].filter(Boolean).join(' · ')}
                leading={<Avatar name={member.name} />}
                {...getOptionProps(member.user_id)}
              />
            ))}
            {isClearable && (
              <OptionRow title={t('common.unassigned')} leading={<Avatar tone="neutral" />} {...getOptionProps(null)} />
            )}
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}

function listCandidates(members, trade) {
  return members
    .filter((member) => member.active && (member.role !== 'vendor' || member.trades.includes(trade)))
    .sort((a, b) => ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role));
}
