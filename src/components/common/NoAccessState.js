import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** Replaces a record that was removed, or that the user may no longer see. */
export default function NoAccessState({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={title ?? t('errors.not_found')}
      action={navigation.canGoBack() && { variant: 'tinted', label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
