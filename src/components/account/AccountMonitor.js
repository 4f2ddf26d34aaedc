import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useSession } from '../../hooks/useSession';
import { useGetAccountQuery, useUpdateAccountMutation } from '../../store/api/accountApi';
import { useGetBillingStatusQuery } from '../../store/api/billingApi';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { switchMembership } from '../../store/slices/sessionSlice';
import { selectIsSubscriptionPromptOpen, subscriptionPromptClosed } from '../../store/slices/subscriptionSlice';
import SubscriptionPrompt from './SubscriptionPrompt';

/** Keeps the app and the member's account on the server consistent, and shows the subscription prompt. */
export default function AccountMonitor() {
  const dispatch = useDispatch();
  const isPromptOpen = useSelector(selectIsSubscriptionPromptOpen);
  const { data: account } = useGetAccountQuery();
  useRoleSynchronization(account);
  useLanguageSynchronization(account?.user.language);
  usePlanSynchronization(account);

  return isPromptOpen && <SubscriptionPrompt onClose={() => dispatch(subscriptionPromptClosed())} />;
}

/** The tabs follow the role in the access token. A failed refresh is repeated with the next `account`. */
function useRoleSynchronization(account) {
  const dispatch = useDispatch();
  const { membershipId, role } = useSession();

  useEffect(() => {
    if (account?.membership?.id === membershipId && account.role !== role) {
      Promise.allSettled([dispatch(switchMembership(membershipId))]);
    }
  }, [account, dispatch, membershipId, role]);
}

/** The server writes e-mail in the language that the app last showed. */
function useLanguageSynchronization(serverLanguage) {
  const { language } = useTranslation().i18n;
  const isOnline = useSelector(selectIsOnline);
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (isOnline && serverLanguage && serverLanguage !== language) {
      updateAccount({ language });
    }
  }, [isOnline, language, serverLanguage, updateAccount]);
}

/** Mirrors a pm's purchases to the server, and closes the prompt when the plan is renewed. */
function usePlanSynchronization(account) {
  const dispatch = useDispatch();
  useGetBillingStatusQuery(account?.organization?.plan_status, { skip: account?.role !== 'pm' });

  useEffect(() => {
    if (account?.organization && account.organization.plan_status !== 'lapsed') {
      dispatch(subscriptionPromptClosed());
    }
  }, [account, dispatch]);
}
