import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSubmission } from '../../hooks/useSubmission';
import { useGetBillingStatusQuery, useRunBillingActionMutation } from '../../store/api/billingApi';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { composeEmail } from '../../utils/email';
import { showToast } from '../../utils/toast';
import Banner from '../common/Banner';
import Button from '../common/Button';
import SubmitButton from '../common/SubmitButton';

const ACTION_BY_PLAN_STATUS = { trial: 'startPlan', active: 'manage', past_due: 'manage', lapsed: 'startPlan' };

/** Starts, manages or restores the plan. Where nothing can be bought, it shows the support contact instead. */
export default function PurchaseActions({ planStatus, supportEmail }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const { data: billingStatus } = useGetBillingStatusQuery(planStatus);
  const [runBillingAction, lastAction] = useRunBillingActionMutation();

  async function runAction(action) {
    const { status } = await runBillingAction({ action, serverStatus: planStatus }).unwrap();
    if (status === 'active') {
      showToast(t('subscription.activated'));
    }
  }
  const purchase = useSubmission(() => runAction(ACTION_BY_PLAN_STATUS[planStatus]));
  const restoration = useSubmission(() => runAction('restore'));

  if (billingStatus?.canPurchase === false) {
    return (
      <>
        <Banner message={t('errors.billing_unavailable')} />
        {Boolean(supportEmail) && (
          <Button icon="mail-outline" label={supportEmail} onPress={() => composeEmail(supportEmail)} />
        )}
      </>
    );
  }

  const hasNothingToRestore =
    lastAction.isSuccess && lastAction.originalArgs.action === 'restore' && !lastAction.data.receipt;
  return (
    <>
      <SubmitButton
        submission={purchase}
        label={t(`subscription.actions.${planStatus}`)}
        disabled={restoration.isSubmitting}
      />
      {hasNothingToRestore && <Banner message={t('subscription.nothingToRestore')} />}
      {isOnline && (
        <SubmitButton
          submission={restoration}
          variant="link"
          label={t('subscription.restore')}
          disabled={purchase.isSubmitting}
        />
      )}
    </>
  );
}
