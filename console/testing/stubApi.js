import { AxiosError } from 'axios';

import { apiClient } from '@console/api/client';

/** Creates the error of a problem response, for a handler to throw. */
export const createProblem = (status, detail = 'refused', errors) =>
  new AxiosError(detail, undefined, undefined, undefined, { status, data: { status, detail, errors } });

/**
 * Answers the API client from `handlers`, keyed like `'GET /dispatch/workers'`. A handler is the response body,
 * or a function of `{params, body}` that returns it.
 *
 * @returns {{route: string, params?: object, body?: object}[]} The requests, appended as they are sent.
 */
export function stubApi(handlers) {
  const requests = [];
  apiClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const isJson = typeof config.data === 'string' && config.headers.getContentType().includes('json');
    const request = { route, params: config.params, body: isJson ? JSON.parse(config.data) : config.data };
    requests.push(request);
    if (!(route in handlers)) throw createProblem(404, `no stub for ${route}`);
    const handler = handlers[route];
    return { status: 200, config, headers: {}, data: typeof handler === 'function' ? await handler(request) : handler };
  };
  return requests;
}
