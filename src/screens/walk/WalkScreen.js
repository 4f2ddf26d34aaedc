import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import WalkEditor from '../../components/walk/WalkEditor';
import { readDraft } from '../../store/drafts';
import { getWalkDraftKey } from '../../utils/walkDraft';

/** Starts or resumes the walk of a turn. Its params hold all that it needs, so it works without a network. */
export default function WalkScreen({ route }) {
  const { turnId, unitNumber = '', floorPlan = '', propertyId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [stored, setStored] = useState(null);

  const loadDraft = useCallback(() => {
    dispatch(readDraft(getWalkDraftKey(turnId))).then(
      (draft) => setStored({ turnId, draft }),
      (error) => setStored({ error }),
    );
  }, [dispatch, turnId]);
  useEffect(loadDraft, [loadDraft]);

  if (stored?.turnId === turnId) {
    return <WalkEditor unit={{ turnId, unitNumber, floorPlan, propertyId }} storedDraft={stored.draft} />;
  }
  return (
    <Screen title={t('common.unit', { number: unitNumber })}>
      {stored?.error ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title={t('common.startupFailed')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: loadDraft }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
