import { MUTATION_TYPES } from './mutationTypes';
import { sendMutation } from './sendMutation';

const MAX_CONCURRENT_REQUEST_COUNT = 4;
const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;
const PAYMENT_REQUIRED = 402;

/**
 * Sends one user's stored mutations: in order within a turn, and independently between turns.
 * A mutation is never dropped for its number of attempts.
 *
 * `onChange(mutations)` receives every new list, and `onAttempt(mutation)` every attempt's result.
 */
export function createMutationQueue({ table, session, services, onChange, onAttempt }) {
  const unsavedMutationIds = new Set();
  const inFlightTurnIds = new Set();
  const backoffTimersByTurnId = new Map();
  const backoffDelaysByTurnId = new Map();
  const pausedMembershipIds = new Set();
  let userId = null;
  let mutations = [];

  function setMutations(nextMutations) {
    mutations = nextMutations;
    onChange(mutations);
  }

  async function saveMutation(updated) {
    await table.updateMutation(updated);
    setMutations(mutations.map((mutation) => (mutation.id === updated.id ? updated : mutation)));
  }

  function isSendable(mutation) {
    return (
      mutation.state === 'pending' &&
      !unsavedMutationIds.has(mutation.id) &&
      !inFlightTurnIds.has(mutation.turnId) &&
      !backoffTimersByTurnId.has(mutation.turnId) &&
      !pausedMembershipIds.has(mutation.membershipId) &&
      !MUTATION_TYPES[mutation.type].isBlocked?.(mutation, mutations)
    );
  }

  function sendNextMutations() {
    for (const mutation of mutations) {
      if (inFlightTurnIds.size < MAX_CONCURRENT_REQUEST_COUNT && isSendable(mutation)) {
        inFlightTurnIds.add(mutation.turnId);
        attemptMutation(mutation)
          // The result could not be stored. The idempotency key makes another attempt safe.
          .catch(() => startBackoff(mutation.turnId))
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
    if (result.userId === userId) {
      scheduleNextAttempt(result);
      onAttempt(result);
    }
    if (result.state === 'sent') {
      await MUTATION_TYPES[result.type].deleteFiles?.(result, services);
    }
  }

  function scheduleNextAttempt({ state, error, turnId, membershipId }) {
    if (state !== 'pending') {
      backoffDelaysByTurnId.delete(turnId);
    } else if (error.status === PAYMENT_REQUIRED) {
      pausedMembershipIds.add(membershipId);
    } else {
      startBackoff(turnId);
    }
  }

  function startBackoff(turnId) {
    const delayMs = backoffDelaysByTurnId.get(turnId) ?? INITIAL_BACKOFF_MS;
    backoffDelaysByTurnId.set(turnId, Math.min(delayMs * 2, MAX_BACKOFF_MS));
    const timer = setTimeout(() => {
      backoffTimersByTurnId.delete(turnId);
      sendNextMutations();
    }, delayMs);
    backoffTimersByTurnId.set(turnId, timer);
  }

  /** Ends every backoff and pause. Concurrent calls send nothing twice. */
  function replayQueue() {
    backoffTimersByTurnId.forEach((timer) => clearTimeout(timer));
    backoffTimersByTurnId.clear();
    pausedMembershipIds.clear();
    sendNextMutations();
  }

  const findMutation = (mutationId) => mutations.find((mutation) => mutation.id === mutationId);

  return {
    replayQueue,

    /** Switches to the mutations of `nextUserId`, or stops the queue when it is null. */
    async loadQueue(nextUserId) {
      userId = nextUserId;
      setMutations([]);
      const storedMutations = nextUserId ? await table.listMutations(nextUserId) : [];
      if (userId === nextUserId) {
        setMutations([...storedMutations.filter(({ id }) => !findMutation(id)), ...mutations]);
        replayQueue();
      }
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
      sendNextMutations();
    },

    async retryMutation(mutationId) {
      const mutation = findMutation(mutationId);
      if (mutation?.state === 'failed') {
        await saveMutation({ ...mutation, state: 'pending', error: null });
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
