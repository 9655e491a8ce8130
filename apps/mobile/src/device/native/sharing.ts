import { RequestError } from '@homebell/client';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../device.types.ts';
import { signedInDownload } from '../download.ts';

export const RECEIPTS_FOLDER = 'receipts';

export const sharing: Sharing = {
  // expo-sharing takes only files, and on Android this takes only a message.
  async link({ message, url }) {
    await Share.share({ message: `${message} ${url}` });
  },

  async pdf({ path, fileName }) {
    const { url, headers } = await signedInDownload(path);
    const file = new File(Paths.cache, RECEIPTS_FOLDER, fileName);
    file.parentDirectory.create({ idempotent: true });
    await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch(() => {
      throw new RequestError();
    });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
