import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;

/** A failed request. `status` is 0 when the Turnstead server did not answer. */
export class ApiError extends Error {
  /** @param {Partial<import('./apiTypes').components['schemas']['Error']>} body */
  constructor(status, body) {
    super(`request failed with status ${status} and code ${body.code}`);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.field_errors ?? [];
    this.details = body.details ?? {};
  }

  toJSON() {
    return { status: this.status, code: this.code, fieldErrors: this.fieldErrors, details: this.details };
  }
}

/** Returns a function that sends an axios request, and throws an ApiError unless the server accepts it. */
export function createHttpClient({ apiUrl, httpAdapter }) {
  const axios = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  return async function sendRequest(request) {
    const response = await axios.request(request).catch((error) => {
      throw new ApiError(0, { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' });
    });
    if (!isServerResponse(response)) {
      throw new ApiError(0, { code: 'network' });
    }
    if (response.status >= 300) {
      throw new ApiError(response.status, response.data);
    }
    return response;
  };
}

/** Returns false for the answer of a Wi-Fi login page or a proxy. */
function isServerResponse({ status, data }) {
  if (status >= 300) {
    return typeof data?.code === 'string' && Array.isArray(data.field_errors);
  }
  return status === NO_CONTENT || (typeof data === 'object' && data !== null);
}
