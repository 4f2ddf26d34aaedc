import { createSlice } from '@reduxjs/toolkit';

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState: { isPromptOpen: false },
  reducers: {
    subscriptionPromptOpened: () => ({ isPromptOpen: true }),
    subscriptionPromptClosed: () => ({ isPromptOpen: false }),
  },
});

export const { subscriptionPromptOpened, subscriptionPromptClosed } = subscriptionSlice.actions;
export const selectIsSubscriptionPromptOpen = (state) => state.subscription.isPromptOpen;
