import { type ErrorReply, MAX_PAGE_SIZE, type Page, SERVER_TIME_HEADER } from '@homebell/domain';

/** Calls the server's public API as one user. */
export class ApiCaller {
  /** The server's time at its latest reply. */
  now = new Date(0);

  constructor(
    readonly serverUrl: string,
    private readonly token: string,
  ) {}

  async list<Item>(path: string, filter: Record<string, string> = {}): Promise<Item[]> {
    const query = new URLSearchParams({ ...filter, limit: String(MAX_PAGE_SIZE) });
    return (await this.call<Page<Item>>('GET', `${path}?${query.toString()}`)).items;
  }

  post<Reply>(path: string, body: object = {}): Promise<Reply> {
    return this.call('POST', path, body);
  }

  put<Reply>(path: string, body: object): Promise<Reply> {
    return this.call('PUT', path, body);
  }

  async call<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const json = body && new Blob([JSON.stringify(body)], { type: 'application/json' });
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: { authorization: `Bearer ${this.token}` },
      body: body instanceof FormData ? body : json,
    });
    this.now = new Date(response.headers.get(SERVER_TIME_HEADER) ?? this.now);
    const reply: unknown = JSON.parse((await response.text()) || 'null');
    if (!response.ok) throw new Error(`${method} ${path}: ${(reply as ErrorReply).error.message}`);
    return reply as Reply;
  }
}
