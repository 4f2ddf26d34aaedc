import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useIsMotionReduced } from './motion';

it("reads the phone's reduce-motion setting", async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  const { result } = renderHook(useIsMotionReduced);

  await waitFor(() => expect(result.current).toBe(true));
});

it('follows a change of the setting', async () => {
  const { result } = renderHook(useIsMotionReduced);
  await act(AccessibilityInfo.isReduceMotionEnabled);
  const [, handleChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  act(() => handleChange(true));

  expect(result.current).toBe(true);
});
