import type { SmsGateway } from '@homebell/backend/infra/sms/sms.gateway';

export class SmsInbox implements SmsGateway {
  readonly messages: { phone: string; text: string }[] = [];

  send(phone: string, text: string): Promise<void> {
    this.messages.push({ phone, text });
    return Promise.resolve();
  }
}
