import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { mutationRefused } from '../store/lifecycle';
import { translateError } from '../utils/errors';
import { showToast } from '../utils/toast';

/** Tells the user, on whichever screen is open, when the server refuses a queued mutation. */
export function useRefusalToasts() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  useEffect(() => {
    const effect = ({ payload: { state, error } }) =>
      showToast(state === 'rejected' ? t('errors.task_updated') : translateError(t, error), 'error');
    return dispatch(addListener({ actionCreator: mutationRefused, effect }));
  }, [dispatch, t]);
}
