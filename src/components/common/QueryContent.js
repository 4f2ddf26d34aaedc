import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { spacing } from '../../theme/layout';
import { isAccessError, translateError } from '../../utils/errors';
import AppText from './AppText';
import EmptyState from './EmptyState';
import NoAccessState from './NoAccessState';
import ScrollContent from './ScrollContent';
import Skeleton from './Skeleton';

/**
 * Renders `children(data)` for an RTK Query result, or its loading, error or no-access state. Data that
 * could not be refreshed stays on screen, with its age.
 */
export default function QueryContent({ query, skeletonShape, noAccessTitle, children }) {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatter();
  const isOnline = useSelector(selectIsOnline);
  const { currentData: data, error, isFetching, refetch } = query;
  const hasLoadFailed = Boolean(error) && !data && !isFetching;
  useAnnouncement(hasLoadFailed && translateError(t, error));

  // Inline content is inside a scroll view already.
  const Container = skeletonShape === 'inline' ? Fragment : ScrollContent;

  if (isAccessError(error)) {
    return (
      <Container>
        <NoAccessState title={noAccessTitle ?? translateError(t, error)} />
      </Container>
    );
  }
  if (hasLoadFailed) {
    return (
      <Container>
        <EmptyState
          icon={error.status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'}
          tone="red"
          title={t('common.loadFailed')}
          message={translateError(t, error)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: refetch }}
        />
      </Container>
    );
  }
  if (!data) {
    return <Skeleton shape={skeletonShape} />;
  }

  const { requestedAt } = data.pages?.[0] ?? data;
  return (
    <>
      {(error || !isOnline) && (
        <AppText variant="metadata" style={styles.age}>
          {t('common.lastUpdated', { elapsed: formatElapsedTime(requestedAt) })}
        </AppText>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  age: { paddingHorizontal: spacing.gutter, paddingTop: 8, textAlign: 'center' },
});
