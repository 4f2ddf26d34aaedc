/**
 * Returns an axios adapter that answers from `responses`, keyed like "GET /tasks". Each value is a response
 * body, or a function of the request that returns (or resolves to) a body, createResponse() or createErrorResponse().
 * A plain body has the status 201 for POST and 200 otherwise. An unlisted request gets a 404.
 */
export function createTestServer(responses) {
  const server = {
    responses: { 'GET /healthz': { status: 'ok' }, ...responses },
    requests: [],
    isReachable: true,

    listRequests: (route) => server.requests.filter((request) => request.route === route),

    async adapter(config) {
      await new Promise((resolve) => setImmediate(resolve));
      if (!server.isReachable) {
        throw new Error('network unreachable');
      }
      const route = `${config.method.toUpperCase()} ${config.url}`;
      const data = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = { route, data, params: config.params, headers: config.headers };
      server.requests.push(request);

      const responder = server.responses[route] ?? createErrorResponse(404, 'not_found');
      const result = typeof responder === 'function' ? await responder(request) : responder;
      const response = result.isResponse ? result : createResponse(config.method === 'post' ? 201 : 200, result);
      return { status: response.status, data: JSON.stringify(response.body), headers: {}, config };
    },
  };
  return server;
}

export function createResponse(status, body = '') {
  return { isResponse: true, status, body };
}

export function createErrorResponse(status, code, { field, details } = {}) {
  const fieldErrors = field ? [{ field, code, message: code }] : [];
  return createResponse(status, { code, message: code, field_errors: fieldErrors, details });
}

export function createList(items) {
  return { items, next_cursor: null };
}
