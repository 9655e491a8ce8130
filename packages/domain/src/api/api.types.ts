export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export const MAX_PAGE_SIZE = 100;

/** Why a rule says no. `code` is for programs and `message` for people. */
export interface Refusal {
  code: string;
  message: string;
}

export interface ErrorReply {
  error: Refusal;
}

/** The phone may choose a new record's id, which makes sending it twice harmless. */
export interface Repeatable {
  id?: string;
}
