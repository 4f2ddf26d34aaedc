import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { WORKER_ROLES } from '../../config/roles';
import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { useListScorecardsQuery } from '../../store/api/portfolioApi';
import { useListMembersQuery } from '../../store/api/teamApi';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { translateError } from '../../utils/errors';
import { formatRate } from '../../utils/portfolio';
import Avatar from '../common/Avatar';
import Banner from '../common/Banner';
import OptionRow from '../common/OptionRow';
import QueryContent from '../common/QueryContent';
import Sheet from '../common/Sheet';

const ROLE_ORDER = ['vendor', 'tech', 'sm', 'pm'];

/**
 * Chooses who does a task of `trade` at `propertyId`. `onSelect(userId)` receives null for "Unassigned". It
 * may save the choice: the sheet closes when it resolves, and shows the error when it rejects.
 * With `needsConnection`, the choices are disabled offline. `getDetail(member)` may add a text to a member's row.
 */
export default function AssigneeSheet({
  trade,
  propertyId,
  assigneeId,
  isClearable = true,
  needsConnection = false,
  getDetail,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isUnavailable = !useSelector(selectIsOnline) && needsConnection;
  const membersQuery = useListMembersQuery();
  const scorecards = useListScorecardsQuery().data?.items ?? [];
  const { submit, isSubmitting, error } = useSubmission(async (selectedId) => {
    await onSelect(selectedId);
    onClose();
  });
  const getOptionProps = (optionId) => ({
    isSelected: optionId === assigneeId,
    disabled: isSubmitting || isUnavailable,
    onPress: () => submit(optionId),
  });

  function describeOnTimeRate(member) {
    const { on_time_count: onTimeCount, finished_count: count } =
      scorecards.find((scorecard) => scorecard.user_id === member.user_id) ?? {};
    return count > 0 && t('portfolio.scorecards.onTimeRate', { rate: formatRate(onTimeCount, count), count });
  }

  return (
    <Sheet
      title={t('common.assignTo')}
      subtitle={t(`trades.${trade}`)}
      onClose={onClose}
      footer={
        isUnavailable ? (
          <Banner tone="amber" icon="cloud-offline" message={t('common.needsConnection')} />
        ) : (
          error && <Banner tone="red" message={translateError(t, error)} />
        )
      }
    >
      <QueryContent query={membersQuery} skeletonShape="inline">
        {({ items }) => (
          <View role="radiogroup" aria-label={t('common.assignTo')}>
            {listCandidates(items, trade, propertyId).map((member) => (
              <OptionRow
                key={member.user_id}
                title={member.user_id === userId ? t('common.you') : member.name}
                subtitle={[t(`roles.${member.role}`), describeOnTimeRate(member), getDetail?.(member)]
                  .filter(Boolean)
                  .join(' · ')}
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

/** Lists the members whom the server accepts, with those who usually work at the property first. */
function listCandidates(members, trade, propertyId) {
  const worksAtProperty = ({ role, property_ids: propertyIds }) =>
    propertyIds.includes(propertyId) || (propertyIds.length === 0 && role !== 'sm');

  return members
    .filter((member) => member.active && (member.role !== 'vendor' || member.trades.includes(trade)))
    .filter((member) => WORKER_ROLES.includes(member.role) || worksAtProperty(member))
    .sort((a, b) => worksAtProperty(b) - worksAtProperty(a) || ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role));
}
