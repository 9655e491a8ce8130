import { SERVER_TIME_HEADER } from '@homebell/domain';
import axios from 'axios';

class Failure {
  constructor(status, error) {
    Object.assign(this, { status, error });
  }
}

export const listOf = (...items) => ({ items, nextCursor: null });

export const refusal = (status, code, message) => new Failure(status, { code, message });

export const UNREACHABLE = () => Promise.reject(new Error('Network Error'));

/** Never answers. */
export const PENDING = () => new Promise(() => {});

/**
 * Answers the app's requests from a table such as `{'GET /children': listOf(aChild())}`. A reply may
 * also be a function of `{body, params}`. A request that isn't in the table gets a 404.
 */
export function fakeServer(firstReplies) {
  const replies = { ...firstReplies };
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params };
    requests.push(request);

    const planned = route in replies ? replies[route] : refusal(404, 'notFound', `No ${route}`);
    const reply = typeof planned === 'function' ? await planned(request) : planned;
    const headers = { [SERVER_TIME_HEADER]: new Date().toISOString() };
    return reply instanceof Failure
      ? { config, headers, status: reply.status, data: { error: reply.error } }
      : { config, headers, status: 200, data: reply };
  };

  return {
    /** Changes some replies from now on. */
    reply: (changes) => void Object.assign(replies, changes),
    /** What each request to a route carried: its body, or else its query. */
    sent: (route) =>
      requests.filter((each) => each.route === route).map((each) => each.body ?? each.params),
  };
}
