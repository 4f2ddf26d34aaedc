import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSubmission } from '../../hooks/useSubmission';
import { showErrorToast, showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';

const RESEND_DELAY_SECONDS = 30;

export default function ResendCodeButton({ onResend }) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const { submit, isSubmitting } = useSubmission(
    async () => {
      await onResend();
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showToast(t('auth.code.resent'));
    },
    (error) => showErrorToast(t, error),
  );

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0) {
    return <Button variant="secondary" label={t('auth.code.resend')} isLoading={isSubmitting} onPress={submit} />;
  }
  return (
    <AppText variant="metadata" style={styles.countdown}>
      {t('auth.code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  countdown: { textAlign: 'center' },
});
