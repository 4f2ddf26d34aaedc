import { useTranslation } from 'react-i18next';

import { useSubmission } from '../../hooks/useSubmission';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import SubmitButton from './SubmitButton';

/** Asks before `onConfirm(idempotencyKey)`. It closes when that resolves, and shows the error when it rejects. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  isQueued,
  isConfirmDisabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const submission = useSubmission(async (_input, idempotencyKey) => {
    await onConfirm(idempotencyKey);
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            submission={submission}
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isQueued={isQueued}
            disabled={isConfirmDisabled}
          />
          <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </Sheet>
  );
}
