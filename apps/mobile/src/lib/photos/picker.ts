// The system's photo library and camera on phones. The library's picker needs no permission.
import type { PhotoInput } from '@mistake-journal/scanner';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { log } from '../log';
import { requireCamera } from './permission';
import { CameraError, PDF_TYPE, type PhotoPicker } from './types';

// Android's words where no app can take a photo. Every iPhone and iPad has a camera.
const NO_CAMERA = /failed to resolve activity/i;

// At full quality the picker copies the file instead of decoding and compressing it again.
const UNTOUCHED: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function photosOf({ assets }: ImagePicker.ImagePickerResult): PhotoInput[] {
  return (assets ?? []).map(({ uri, fileName }, index) => ({
    uri,
    name: fileName ?? `Photo ${index + 1}`,
  }));
}

let interrupted: PhotoInput[] = [];

/** The system hands a result over only once, so it is held here until it is taken. */
async function hasInterrupted(): Promise<boolean> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'assets' in result) interrupted = photosOf(result);
  return interrupted.length > 0;
}

export const picker: PhotoPicker = {
  choose: async (most) =>
    photosOf(
      await ImagePicker.launchImageLibraryAsync({
        ...UNTOUCHED,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: most,
      }),
    ),

  async chooseFiles(wanted) {
    const { result } =
      wanted === 'one PDF'
        ? await File.pickFileAsync({ mimeTypes: [PDF_TYPE] })
        : await File.pickFileAsync({ mimeTypes: [PDF_TYPE, 'image/*'], multipleFiles: true });
    return [result ?? []].flat().map(({ uri, name, type }) => ({ uri, name, type }));
  },

  async take() {
    await requireCamera(ImagePicker);
    try {
      return photosOf(await ImagePicker.launchCameraAsync(UNTOUCHED));
    } catch (error) {
      throw NO_CAMERA.test(String(error)) ? new CameraError('missing') : error;
    }
  },

  hasInterrupted,
  takeInterrupted: async () => ((await hasInterrupted()) ? interrupted.splice(0) : []),

  release(uri) {
    try {
      // Anything outside the app's cache is the learner's own file.
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    } catch (error) {
      log.warn('A picked file was not removed', error);
      // The system has cleared it already, or will.
    }
  },

  onHandedOver: () => () => {},
  openSettings: () => void Linking.openSettings(),
};
