export abstract class SmsGateway {
  /** `phone` is in E.164. Rejects if the gateway didn't take the message. */
  abstract send(phone: string, text: string): Promise<void>;
}
