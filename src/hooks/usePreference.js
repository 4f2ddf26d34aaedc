import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSettings, updateSettings } from '../store/slices/settingsSlice';
import { useSession } from './useSession';

/** Like useState, for a value that this phone remembers per membership. An object `defaultValue` must be a constant. */
export function usePreference(name, defaultValue) {
  const dispatch = useDispatch();
  const key = `${useSession().membershipId}/${name}`;
  const value = useSelector((state) => selectSettings(state)[key] ?? defaultValue);
  const setValue = useCallback((nextValue) => dispatch(updateSettings({ [key]: nextValue })), [dispatch, key]);
  return [value, setValue];
}
