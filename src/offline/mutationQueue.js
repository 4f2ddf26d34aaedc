import { createBackoff } from './backoff';
import { MUTATION_TYPES } from './mutationTypes';
import { sendMutation } from './sendMutation';

const MAX_CONCURRENT_REQUEST_COUNT = 4;
const PAYMENT_REQUIRED = 402;
/** The backoff key of reading the table. Every other key is a turn's id. */
const RESTORE_KEY = 'restore';

/**
 * Sends one user's stored mutations: in order within a turn, and independently between turns.
 * A mutation is never dropped for its number of attempts.
 *
 * `onChange(mutations)` receives every new list, and `onAttempt(mutation)` every attempt's result.
 */
export function createMutationQueue({ table, session, services, onChange, onAttempt }) {
  const unsavedMutationIds = new Set();
  const inFlightTurnIds = new Set();
  const backoff = createBackoff(sendNextMutations);
  const pausedMembershipIds = new Set();
  let userId = null;
  let isRestored = true;
  let mutations = [];

  const findMutation = (mutationId) => mutations.find((mutation) => mutation.id === mutationId);

  function setMutations(nextMutations) {
    mutations = nextMutations;
    onChange(mutations);
  }

  async function saveMutation(updated) {
    await table.updateMutation(updated);
    setMutations(mutations.map((mutation) => (mutation.id === updated.id ? updated : mutation)));
  }

  async function restoreMutations() {
    const requestedUserId = userId;
    const [result] = await Promise.allSettled([table.listMutations(requestedUserId)]);
    if (isRestored || userId !== requestedUserId) {
      return;
    }
    if (result.status === 'rejected') {
      backoff.recordFailure(RESTORE_KEY);
      return;
    }
    isRestored = true;
    setMutations([...result.value.filter(({ id }) => !findMutation(id)), ...mutations]);
    sendNextMutations();
  }

  function isSendable(mutation) {
    return (
      mutation.state === 'pending' &&
      !unsavedMutationIds.has(mutation.id) &&
      !inFlightTurnIds.has(mutation.turnId) &&
      !backoff.isWaiting(mutation.turnId) &&
      !pausedMembershipIds.has(mutation.membershipId) &&
      !MUTATION_TYPES[mutation.type].isBlocked?.(mutation, mutations)
    );
  }

  function sendNextMutations() {
    // A new mutation must not overtake the stored ones.
    if (!isRestored) {
      restoreMutations();
      return;
    }
    for (const mutation of mutations) {
      if (inFlightTurnIds.size < MAX_CONCURRENT_REQUEST_COUNT && isSendable(mutation)) {
        inFlightTurnIds.add(mutation.turnId);
        attemptMutation(mutation)
          // The result could not be stored. The idempotency key makes another attempt safe.
          .catch(() => backoff.recordFailure(mutation.turnId))
          .finally(() => {
            inFlightTurnIds.delete(mutation.turnId);
            sendNextMutations();
          });
      }
    }
  }

  async function attemptMutation(mutation) {
    const result = await sendMutation(mutation, { session, services });
    await saveMutation(result);
    // The user may have signed out, or dismissed the mutation, during the request.
    if (findMutation(result.id)) {
      scheduleNextAttempt(result);
      onAttempt(result);
    }
    if (result.state === 'sent') {
      await MUTATION_TYPES[result.type].deleteFiles?.(result, services);
    }
  }

  function scheduleNextAttempt({ state, error, turnId, membershipId }) {
    if (state !== 'pending') {
      backoff.recordSuccess(turnId);
    } else if (error.status === PAYMENT_REQUIRED) {
      pausedMembershipIds.add(membershipId);
    } else {
      backoff.recordFailure(turnId);
    }
  }

  /** Ends every backoff and pause. Concurrent calls send nothing twice. */
  function replayQueue() {
    backoff.resetAll();
    pausedMembershipIds.clear();
    sendNextMutations();
  }

  /** Ends the pause that a 402 started. */
  function resumeMembership(membershipId) {
    pausedMembershipIds.delete(membershipId);
    sendNextMutations();
  }

  return {
    replayQueue,
    resumeMembership,

    /** Switches to the mutations of `nextUserId`, or stops the queue when it is null. */
    loadQueue(nextUserId) {
      userId = nextUserId;
      isRestored = nextUserId === null;
      setMutations([]);
      replayQueue();
    },

    /** Shows the mutations at once, and resolves when they are stored. An id that is already queued is skipped. */
    async enqueueMutations(candidates, draftKey) {
      const added = candidates.filter(({ id }) => !findMutation(id));
      if (added.length === 0) {
        return;
      }
      added.forEach(({ id }) => unsavedMutationIds.add(id));
      setMutations([...mutations, ...added]);
      try {
        await table.insertMutations(added, draftKey);
      } catch (error) {
        setMutations(mutations.filter((mutation) => !added.includes(mutation)));
        throw error;
      } finally {
        added.forEach(({ id }) => unsavedMutationIds.delete(id));
      }
      // A paused queue makes one more attempt, so that the new action also shows the subscription prompt.
      resumeMembership(added[0].membershipId);
    },

    /** The server stores nothing for a failed mutation, so it may return with another `payload` under the same id. */
    async retryMutation(mutationId, payload) {
      const mutation = findMutation(mutationId);
      if (mutation?.state === 'failed') {
        await saveMutation({ ...mutation, payload: payload ?? mutation.payload, state: 'pending', error: null });
      }
      replayQueue();
    },

    async dismissMutation(mutationId) {
      const dismissed = findMutation(mutationId);
      if (dismissed) {
        await table.deleteMutation(mutationId);
        setMutations(mutations.filter((mutation) => mutation.id !== mutationId));
        sendNextMutations();
        await MUTATION_TYPES[dismissed.type].deleteFiles?.(dismissed, services);
      }
    },
  };
}
