import { AxiosError } from 'axios';

import { http } from '@/api/client';

import { buildUser, SAMPLE_BALANCES } from './samples';

class Failure {
  constructor(public details) {}
}

/** A handler's answer that refuses the call as the server does. */
export function refuse(code, message, { status = 422, fields = undefined } = {}) {
  return new Failure({ status, data: { code, message, fields } });
}

export const SERVER_ERROR = new Failure({ status: 500, data: '' });
export const TIMEOUT = new Failure({ errorCode: AxiosError.ETIMEDOUT });
export const NETWORK_ERROR = new Failure({ errorCode: AxiosError.ERR_NETWORK });
export const NO_ANSWER = new Promise(() => {});

const DEFAULT_HANDLERS = {
  'GET /health': {},
  'GET /me': buildUser(),
  'PATCH /me': ({ body }) => buildUser(body),
  'GET /balances': SAMPLE_BALANCES,
  'POST /push-tokens': {},
  'POST /auth/sign-out': {},
};

/** Returns the parameters of `actual` ("GET /tabs/1") under `pattern` ("GET /tabs/:id"), or null. */
function matchOperation(pattern, actual) {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(actual);
  return match && { ...match.groups };
}

/**
 * Answers the app's requests from `handlers`, which are keyed like `'GET /tabs/:id'`. A handler is
 * a response body, or a function from `{ body, params, query, headers }` to one.
 */
export function installFakeBackend(handlers = {}) {
  const currentHandlers = { ...DEFAULT_HANDLERS, ...handlers };
  const requests = [];

  http.defaults.baseURL = 'http://api.test';
  http.defaults.adapter = async (config) => {
    const url = new URL(config.url, 'http://api.test');
    const operation = `${config.method.toUpperCase()} ${url.pathname}`;
    const pattern = [operation, ...Object.keys(currentHandlers)].find(
      (key) => key in currentHandlers && matchOperation(key, operation),
    );
    if (!pattern) {
      console.error(`The fake backend has no handler for ${operation}`);
      throw new Error(`unhandled request: ${operation}`);
    }

    const request = {
      operation,
      params: matchOperation(pattern, operation),
      query: Object.fromEntries(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    requests.push(request);
    const handler = currentHandlers[pattern];
    const answer = await (typeof handler === 'function' ? handler(request) : handler);
    if (!(answer instanceof Failure)) return { status: 200, data: answer, headers: {}, config };

    const { errorCode, status, data } = answer.details;
    const response = status && { status, data, headers: {}, config };
    throw new AxiosError(`${operation} failed`, errorCode, config, null, response);
  };

  return {
    setHandlers: (nextHandlers) => Object.assign(currentHandlers, nextHandlers),
    getRequests: (pattern) =>
      requests.filter(({ operation }) => matchOperation(pattern, operation)),
  };
}
