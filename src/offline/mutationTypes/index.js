import { noteMutationTypes } from './note';
import { photoMutationTypes } from './photo';
import { punchMutationTypes } from './punch';
import { taskMutationTypes } from './task';
import { walkMutationTypes } from './walk';

/**
 * @typedef {object} Mutation A queued write.
 * @property {string} id Also the request's idempotency key.
 * @property {string} type A key of MUTATION_TYPES.
 * @property {object} payload
 * @property {string} userId
 * @property {string} membershipId
 * @property {string} turnId Mutations of one turn are sent in order.
 * @property {string} unitNumber Names the turn to the user.
 * @property {string} occurredAt When the user acted, in ISO 8601.
 * @property {'pending' | 'sent' | 'failed' | 'rejected'} state
 * @property {number | null} sentAt When the server confirmed it, in epoch milliseconds.
 * @property {{ status: number, code: string } | null} error The result of the latest unsuccessful attempt.
 */

/**
 * @typedef {object} MutationType
 * @property {(mutation: Mutation, services: object) => object | Promise<object>} buildRequest Returns the
 *   axios request, identical on every attempt, with the `expectedStatus` of its response.
 * @property {(mutation: Mutation, mutations: Mutation[]) => boolean} [isBlocked] Whether the mutation has
 *   to wait for another one. A blocked mutation does not delay later ones.
 * @property {(mutation: Mutation, services: object) => Promise<void>} [deleteFiles] Called once the
 *   mutation is sent or dismissed.
 */

/** @type {Record<string, MutationType>} */
export const MUTATION_TYPES = {
  ...noteMutationTypes,
  ...photoMutationTypes,
  ...punchMutationTypes,
  ...taskMutationTypes,
  ...walkMutationTypes,
};
