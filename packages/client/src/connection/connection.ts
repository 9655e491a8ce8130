export interface Connection {
  /** The server's address, with no trailing slash. */
  baseUrl: string;
  readToken(): Promise<string | null>;
  /** The server no longer knows the token. */
  onSignedOut(): void;
  /** The clock's offset from the server's has changed. See `restoreClockOffset`. */
  onClockSet?(offsetMs: number): void;
}

let current: Connection | undefined;

/** Each app calls this once, before its first request. */
export function connectTo(connection: Connection): void {
  current = connection;
}

export function currentConnection(): Connection {
  if (!current) throw new Error('Call connectTo() before the first request.');
  return current;
}
