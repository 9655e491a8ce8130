import type { ErrorReply, Refusal } from '@homebell/domain';
import type { AxiosResponse } from 'axios';

const UNREACHABLE: Refusal = {
  code: 'unreachable',
  message: "We couldn't reach Homebell. Check your connection and try again.",
};

/** How every request fails. Its message is fit to show. */
export class RequestError extends Error {
  /** Null when our server didn't answer. A proxy's or a Wi-Fi portal's error page is no answer. */
  readonly status: number | null;
  readonly refusal: Refusal;

  constructor(response?: AxiosResponse<Partial<ErrorReply> | null>) {
    const reply = response?.data?.error?.code ? response : undefined;
    const refusal = reply?.data?.error ?? UNREACHABLE;
    super(refusal.message);
    this.status = reply?.status ?? null;
    this.refusal = refusal;
  }

  static hasCode(error: unknown, code: string): boolean {
    return error instanceof RequestError && error.refusal.code === code;
  }

  /** The server said no, and would say it again. */
  static isRefusal(error: unknown): error is RequestError & { status: number } {
    return error instanceof RequestError && !error.isPassing;
  }

  /** The same request may work later. */
  get isPassing(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}
