import { fitToArea } from '@lanyard/core/rules/photos';
import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** A file in a folder that the system may empty at any time. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

export interface JpegSettings {
  maxPixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface Gallery {
  /** Asks for the camera, unless that is settled, and says whether it may be used. */
  mayUseCamera(): Promise<boolean>;
  pick(most: number): Promise<Picture[]>;
  /** What was picked while Android had closed the app to make room for the picker. */
  recoverPick(): Promise<Picture[]>;
  /** Writes an upright JPEG to a temporary file. */
  shrink(picture: Picture, settings: JpegSettings): Promise<{ uri: string; byteCount: number }>;
}

export const deviceGallery: Gallery = {
  mayUseCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  async pick(most) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    });
    return assets ?? [];
  },

  async recoverPick() {
    const result = await getPendingResultAsync();
    return (result && 'assets' in result && result.assets) || [];
  },

  async shrink(picture, { maxPixels, quality }) {
    const context = ImageManipulator.manipulate(picture.uri);
    // The picker reports a width of 0 when the system provides no dimensions.
    const size = picture.width > 0 ? picture : await context.renderAsync();
    const image = await context.resize({ width: fitToArea(size, maxPixels).width }).renderAsync();
    // The result has no file size, so `byteCount` is derived from the Base64 length.
    const { uri, base64 = '' } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    image.release();
    context.release();
    return { uri, byteCount: (base64.length * 3) / 4 };
  },
};
