import type { Files } from '@homebell/mobile/device/device.types.ts';
import { files as phoneFiles } from '@homebell/mobile/device/native/files.ts';

/** Expo's pickers open the browser's file chooser. Only the upload differs. */
export const files: Files = {
  ...phoneFiles,

  async toForm(fields) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      if (typeof value === 'string') form.append(name, value);
      else form.append(name, await (await fetch(value.uri)).blob(), value.name);
    }
    return form;
  },
};
