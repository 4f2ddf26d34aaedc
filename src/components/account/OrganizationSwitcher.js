import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useSession } from '../../hooks/useSession';
import { useSubmission } from '../../hooks/useSubmission';
import { useListOwnMembershipsQuery } from '../../store/api/accountApi';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { switchMembership } from '../../store/slices/sessionSlice';
import { translateError } from '../../utils/errors';
import { showToast } from '../../utils/toast';
import Banner from '../common/Banner';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import OptionRow from '../common/OptionRow';
import SectionHeader from '../common/SectionHeader';
import JoinSheet from './JoinSheet';

/** Lists the user's organizations with their open task counts, and switches between them. */
export default function OrganizationSwitcher({ displayName }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { membershipId } = useSession();
  const isOnline = useSelector(selectIsOnline);
  const { data: memberships, error: listError } = useListOwnMembershipsQuery();
  const [isJoining, setIsJoining] = useState(false);
  const submission = useSubmission(async (membership) => {
    await dispatch(switchMembership(membership.id));
    showToast(t('account.organizations.switched', { name: membership.org_name }));
  });
  const error = submission.error ?? (memberships ? null : listError);

  return (
    <>
      <SectionHeader title={t('account.organizations.title')} />
      {error && <Banner tone="red" message={translateError(t, error)} />}
      <ListGroup>
        {memberships?.items.map((membership) => (
          <OptionRow
            key={membership.id}
            title={membership.org_name}
            subtitle={`${t(`roles.${membership.role}`)} · ${t('team.openTaskCount', { count: membership.open_task_count })}`}
            leading={<IconTile icon="business" tone="blue" />}
            isSelected={membership.id === membershipId}
            disabled={submission.isSubmitting || !isOnline}
            onPress={() => membership.id !== membershipId && submission.submit(membership)}
          />
        ))}
        <ListRow
          title={t('account.organizations.join')}
          leading={<IconTile icon="add" />}
          onPress={() => setIsJoining(true)}
        />
      </ListGroup>
      {isJoining && <JoinSheet displayName={displayName} onClose={() => setIsJoining(false)} />}
    </>
  );
}
