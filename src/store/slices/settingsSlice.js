import { createSlice } from '@reduxjs/toolkit';

const STORAGE_KEY = 'settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { theme: 'system', language: 'system' },
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

const { settingsChanged } = settingsSlice.actions;
export const selectSettings = (state) => state.settings;

export const restoreSettings =
  () =>
  async (dispatch, _getState, { services }) => {
    dispatch(settingsChanged(JSON.parse(await services.settingsStorage.getItem(STORAGE_KEY))));
  };

export const updateSettings =
  (changes) =>
  async (dispatch, getState, { services }) => {
    dispatch(settingsChanged(changes));
    await services.settingsStorage.setItem(STORAGE_KEY, JSON.stringify(selectSettings(getState())));
  };
