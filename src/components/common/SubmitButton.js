import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/slices/connectionSlice';
import { spacing } from '../../theme/layout';
import { translateError } from '../../utils/errors';
import Banner from './Banner';
import Button from './Button';

/**
 * The button of a `submission` from useSubmission or useFormSubmission, with its error above it.
 * Offline it is disabled and says why, unless the write `isQueued`.
 */
export default function SubmitButton({ submission, label, isQueued = false, disabled, ...buttonProps }) {
  const { t } = useTranslation();
  const isUnavailable = !useSelector(selectIsOnline) && !isQueued;
  const { submit, isSubmitting, error } = submission;

  return (
    <View style={styles.container}>
      {isUnavailable && <Banner tone="amber" icon="cloud-offline" message={t('common.needsConnection')} />}
      {error && !isUnavailable && <Banner tone="red" message={translateError(t, error)} />}
      <Button
        label={error?.status === 0 ? t('common.retry') : label}
        isLoading={isSubmitting}
        disabled={disabled || isUnavailable}
        onPress={submit}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.cardGap },
});
