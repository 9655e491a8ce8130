import { MAX_PAGE_SIZE, type Page, SERVER_TIME_HEADER } from '@homebell/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { currentConnection } from './connection.ts';
import { RequestError } from './request.error.ts';
import { learnServerTime } from './server-clock.ts';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** The API sends none, so it comes from a proxy or a Wi-Fi portal, which may well call it a 200. */
const isWebPage = ({ headers }: AxiosResponse) =>
  String(headers['content-type']).startsWith('text/html');

async function request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const connection = currentConnection();
  const token = await connection.readToken();
  const sentAtMs = Date.now();
  const response: AxiosResponse = await axios
    .request({
      baseURL: connection.baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
    })
    .catch(() => {
      throw new RequestError();
    });

  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  const newOffsetMs = typeof serverTime === 'string' ? learnServerTime(serverTime, sentAtMs) : null;
  if (newOffsetMs !== null) connection.onClockSet?.(newOffsetMs);
  if (response.status < 400 && !isWebPage(response)) return response.data as Reply;

  const error = new RequestError(response);
  // A late 401 for an earlier sign-in must not end the present one.
  if (error.status === 401 && token && token === (await connection.readToken())) {
    connection.onSignedOut();
  }
  throw error;
}

export const http = {
  get: <Reply>(url: string, params?: object) => request<Reply>({ url, params }),
  post: <Reply = void>(url: string, data?: object) => request<Reply>({ method: 'POST', url, data }),
  put: <Reply = void>(url: string, data: object) => request<Reply>({ method: 'PUT', url, data }),
  patch: <Reply>(url: string, data: object) => request<Reply>({ method: 'PATCH', url, data }),
  delete: <Reply = void>(url: string) => request<Reply>({ method: 'DELETE', url }),

  upload: <Reply>(url: string, data: FormData) =>
    request<Reply>({
      method: 'PUT',
      url,
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    }),

  /** Follows a list to its end. For lists that a rule or a date range keeps short. */
  async getAll<Item>(url: string, params?: object): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null = null;
    do {
      const page: Page<Item> = await http.get(url, { ...params, cursor, limit: MAX_PAGE_SIZE });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  },
};
