import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

/**
 * Tracks a write that a button starts. `submit(input)` calls `save(input, idempotencyKey)`, ignores a
 * second tap while that runs, and reports a failure as `error` and to `onError`. The key changes only
 * after a success, so a retry after a lost response does not save twice.
 */
export function useSubmission(save, onError) {
  const [state, setState] = useState({ isSubmitting: false, error: null });
  const idempotencyKeyRef = useRef(null);
  const isRunningRef = useRef(false);

  async function submit(input) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    idempotencyKeyRef.current ??= randomUUID();
    setState({ isSubmitting: true, error: null });
    try {
      await save(input, idempotencyKeyRef.current);
      idempotencyKeyRef.current = null;
      setState({ isSubmitting: false, error: null });
    } catch (error) {
      if (error.code === 'idempotency_key_reused') {
        idempotencyKeyRef.current = null;
      }
      setState({ isSubmitting: false, error });
      onError?.(error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return { submit, ...state };
}
