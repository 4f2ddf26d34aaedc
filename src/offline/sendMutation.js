import { ApiError } from '../services/httpClient';
import { MUTATION_TYPES } from './mutationTypes';

const NO_CONTENT = 204;

/** Any other status leaves the mutation pending. */
const STATE_BY_ERROR_STATUS = { 400: 'failed', 413: 'failed', 403: 'rejected', 404: 'rejected', 409: 'rejected' };

/** Makes one attempt to send `mutation`, and returns the mutation with the attempt's result. */
export async function sendMutation(mutation, { session, services }) {
  try {
    const { expectedStatus, ...request } = await MUTATION_TYPES[mutation.type].buildRequest(mutation, services);
    const headers = { ...request.headers, 'Idempotency-Key': mutation.id };
    const response = await session.sendRequest({ ...request, headers }, mutation.membershipId);
    if (response.status !== expectedStatus || (expectedStatus !== NO_CONTENT && !response.data.id)) {
      throw new ApiError(0, { code: 'network' });
    }
    return { ...mutation, state: 'sent', sentAt: Date.now(), error: null };
  } catch (error) {
    const { status, code } = error instanceof ApiError ? error : { status: 0, code: 'unknown' };
    return { ...mutation, state: STATE_BY_ERROR_STATUS[status] ?? 'pending', error: { status, code } };
  }
}
