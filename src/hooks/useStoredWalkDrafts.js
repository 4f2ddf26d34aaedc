import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { listDrafts } from '../store/drafts';
import { WALK_DRAFT_KEY_PREFIX } from '../utils/walkDraft';

/** Returns the user's unsaved walks, as they were stored when the screen last gained focus. */
export function useStoredWalkDrafts() {
  const dispatch = useDispatch();
  const [drafts, setDrafts] = useState([]);

  useFocusEffect(
    useCallback(() => {
      dispatch(listDrafts(WALK_DRAFT_KEY_PREFIX)).then(setDrafts);
    }, [dispatch]),
  );

  return drafts;
}
