import { accountApi, http } from '@homebell/client';
import { type Page, type Purchase, type Role, SIGN_IN_CODE_LENGTH } from '@homebell/domain';

export interface TestLogin {
  role: Role;
  name: string;
  phone: string;
  about: string;
}

export const devApi = {
  logins: async () => (await http.get<Page<TestLogin>>('/dev/logins')).items,

  skipToNextRide: async () =>
    http.post('/dev/next-ride', { userId: (await accountApi.profile())?.id }),

  purchase: (orderId: string, approve: boolean) =>
    http.post<Purchase>('/dev/purchases', { orderId, approve }),

  /** The last text message sent to that number, or to anyone. Empty if there is none. */
  async newestText(phone?: string) {
    const { items } = await http.get<Page<{ text: string }>>('/dev/sms', { phone });
    return items[0]?.text ?? '';
  },

  async signIn(phone: string) {
    await accountApi.sendCode({ phone });
    const [code = ''] = (await devApi.newestText(phone)).match(`\\d{${SIGN_IN_CODE_LENGTH}}`) ?? [];
    return accountApi.answerCode({ phone, code });
  },
};
