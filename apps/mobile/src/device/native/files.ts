import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import type { Files, PickedFile } from '../device.types.ts';
import { toPermission } from './permission.ts';

declare global {
  interface FormData {
    /** React Native reads the file from its `uri` as it uploads. */
    append(name: string, value: PickedFile | string): void;
  }
}

const JPEG_QUALITY = 0.8;
const DOCUMENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export const files: Files = {
  requestCamera: () => ImagePicker.requestCameraPermissionsAsync().then(toPermission),

  async pickPhoto({ source, square }) {
    const open =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await open({
      mediaTypes: 'images',
      quality: JPEG_QUALITY,
      allowsEditing: square,
      aspect: [1, 1],
      // Otherwise an iPhone hands over HEIC, which the server can't read.
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const photo = assets?.[0];
    if (!photo) return null;
    return {
      uri: photo.uri,
      name: photo.fileName ?? 'photo.jpg',
      type: photo.mimeType ?? 'image/jpeg',
    };
  },

  async pickDocument() {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: DOCUMENT_TYPES });
    const picked = assets?.[0];
    if (!picked) return null;
    return {
      uri: picked.uri,
      name: picked.name,
      type: picked.mimeType ?? 'application/octet-stream',
    };
  },

  toForm(fields) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    return Promise.resolve(form);
  },
};
