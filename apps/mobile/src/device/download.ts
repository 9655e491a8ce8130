import { currentConnection } from '@homebell/client';

/** The request that fetches a file from the server as the signed-in user. */
export async function signedInDownload(path: string) {
  const connection = currentConnection();
  const headers = { Authorization: `Bearer ${await connection.readToken()}` };
  return { url: connection.baseUrl + path, headers };
}
