import { Directory, Paths } from 'expo-file-system';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { RECEIPTS_FOLDER } from './sharing.ts';

/** Expo's pickers keep a copy of whatever was picked in the first two. */
const PERSONAL_FOLDERS = ['ImagePicker', 'DocumentPicker', RECEIPTS_FOLDER];

export async function eraseTraces(): Promise<void> {
  for (const name of PERSONAL_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await dismissAllNotificationsAsync();
}
