type Fields = Record<string, unknown>;

/** A request that its route accepts. It names every field, with `undefined` for one left out. */
export interface Sample {
  /** Who sends it. Nobody, if the route is open to anyone. */
  as?: { token: string };
  /** What stands for `:id` and the like, in order. */
  params?: unknown[];
  query?: Fields;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as a multipart form, in which a buffer is a file. */
  form?: Fields;
}

/** By route, such as `GET /rides/:id`. */
export type Samples = Record<string, Sample>;

export const FIRST_PAGE = { cursor: undefined, limit: 50 };
