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

export interface Gallery {
  /** Asks for the camera, unless that is settled, and says whether it may be used. */
  mayUseCamera(): Promise<boolean>;
  pick(most: number): Promise<Picture[]>;
  /** What was picked while Android had closed the app to make room for the picker. */
  recoverPick(): Promise<Picture[]>;
  /** An upright JPEG that is quick to send on one bar of signal, and still readable. */
  shrink(picture: Picture): Promise<Picture>;
}

const UPLOAD_PIXELS = 2_000_000;
const UPLOAD_QUALITY = 0.6;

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

  async shrink(picture) {
    const context = ImageManipulator.manipulate(picture.uri);
    // The picker reports a width of 0 when the system provides no dimensions.
    const size = picture.width > 0 ? picture : await context.renderAsync();
    const image = await context.resize({ width: fitToArea(size, UPLOAD_PIXELS).width }).renderAsync();
    const shrunk = await image.saveAsync({ format: SaveFormat.JPEG, compress: UPLOAD_QUALITY });
    image.release();
    context.release();
    return shrunk;
  },
};
