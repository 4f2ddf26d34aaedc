import * as Haptics from 'expo-haptics';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import { enqueueTaskStatus } from '../store/taskStatus';
import { showToast } from '../utils/toast';
import { usePhotoCapture } from './usePhotoCapture';

/**
 * Holds the status actions of a screen's tasks, and the one sheet that they have open. The screen passes
 * the result to TaskActionSheet and to TaskButtons. Its memoized `buttonActions` are all that the latter needs.
 */
export function useTaskActions() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState(null);
  const buttonActions = useMemo(() => createButtonActions({ t, dispatch, setSheet }), [t, dispatch]);
  // The context holds the task's fields, because Android may deliver the photo only after a restart.
  const capture = usePhotoCapture('finishTask', (photos, task) => saveStatus(task, 'finished', { photos }));
  const createContext = ({ punch_items, photos, notes, ...fields }) => fields;

  /** Rejects when the phone cannot store the change. A sheet that was opened during the write stays open. */
  async function saveStatus(task, status, options) {
    await buttonActions.storeStatus(task, status, options);
    setSheet((currentSheet) => (currentSheet === sheet ? null : currentSheet));
  }

  return {
    ...buttonActions,
    buttonActions,
    sheet,
    closeSheet: () => setSheet(null),
    saveStatus,
    capture,
    finishWithCamera: (task) => capture.takePhoto(createContext(task)),
    finishWithLibrary: (task) => capture.choosePhotos(createContext(task)),
  };
}

function createButtonActions({ t, dispatch, setSheet }) {
  const openSheet = (name, task) => setSheet({ name, task, openedAt: Date.now() });

  async function storeStatus(task, status, options) {
    await dispatch(enqueueTaskStatus(task, status, options));
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    const message = t(`work.saved.${status}`, { number: task.unit_number });
    // These two move the task out of sight, so they need a visible confirmation.
    if (status === 'finished' || status === 'declined') {
      showToast(message);
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  /** Saves `status` at once, or opens the sheet that it needs first. */
  function requestStatus(task, status) {
    if (status === 'finished') {
      openSheet('finish', task);
    } else if (status === 'declined') {
      openSheet('decline', task);
    } else if (status === 'started' && task.today < task.move_out_date) {
      openSheet('earlyStart', task);
    } else {
      storeStatus(task, status).catch(() => showToast(t('sync.storageFailed'), 'error'));
    }
  }

  return { openSheet, storeStatus, requestStatus };
}
