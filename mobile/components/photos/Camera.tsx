import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTask } from '@/hooks/task';
import type { Picture } from '@/services/gallery';
import { DARKROOM } from '@/theme/palette';
import { Darkroom } from './Darkroom';

interface Props {
  onTaken: (picture: Picture) => void;
  onFailed: () => void;
  onClose: () => void;
}

const MAX_CAPTURE_ATTEMPTS = 50;
const CAPTURE_RETRY_DELAY_MS = 100;

/** Retries while the camera has no frame yet: in a browser, `onCameraReady` fires before the first one. */
async function capturePicture(camera: CameraView): Promise<Picture> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await camera.takePictureAsync({ shutterSound: false });
    } catch (error) {
      const isNotReady = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
      if (!isNotReady || attempt === MAX_CAPTURE_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, CAPTURE_RETRY_DELAY_MS));
    }
  }
}

export function Camera({ onTaken, onFailed, onClose }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const take = useTask(() => camera.current && capturePicture(camera.current).then(onTaken, onFailed));
  const isDead = !isReady || take.isBusy;

  const shutter = (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={isDead}
      onPress={() => take.run()}
      style={({ pressed }) => [styles.shutter, (pressed || isDead) && styles.faded]}
    />
  );
  return (
    <Darkroom title="Fit the whole page in view" onClose={onClose} controls={shutter}>
      <CameraView
        ref={camera}
        facing="back"
        onCameraReady={() => setReady(true)}
        onMountError={onFailed}
        style={styles.view}
      />
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 6,
    borderColor: DARKROOM.veil,
    backgroundColor: DARKROOM.text,
  },
  faded: { opacity: 0.5 },
});
