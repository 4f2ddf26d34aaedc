import * as Haptics from 'expo-haptics';

import { turnApi } from '../store/api/turnApi';
import { showToast } from '../utils/toast';

/** Returns `save(data, idempotencyKey)`, which runs a mutation of turnApi and confirms it with `successMessage`. */
export function useTurnMutation(endpointName, turnId, successMessage) {
  const [runMutation] = turnApi.endpoints[endpointName].useMutation();

  return async function save(data, idempotencyKey) {
    await runMutation({ turnId, data, idempotencyKey }).unwrap();
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast(successMessage);
  };
}
