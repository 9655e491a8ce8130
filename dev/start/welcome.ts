import { formatPhone, formatWallTime, type WallTime } from '@homebell/domain';
import { LOGINS } from '../demo/cast.ts';

export function welcome(serverUrl: string, previewUrl: string, now: WallTime): string {
  const logins = LOGINS.map(
    ({ role, phone, name, about }) =>
      `    ${role.padEnd(8)}${formatPhone(phone)}  ${name.padEnd(12)}${about}`,
  );
  return `
  Homebell is running. Its clock says ${formatWallTime(now)}.

    App, in a browser   ${previewUrl}
    Support console     ${serverUrl}/console
    Server              ${serverUrl}
    Sign-in codes       ${serverUrl}/dev/sms

  Test logins (any other number makes a new account):

${logins.join('\n')}

  On a phone, open a development build on this network. For photos and share links there,
  set PUBLIC_URL to the server's address on that network.
`;
}
