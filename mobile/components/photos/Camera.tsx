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

export function Camera({ onTaken, onFailed, onClose }: Props): ReactElement {
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const take = useTask(() =>
    camera.current?.takePictureAsync({ shutterSound: false }).then(onTaken, onFailed),
  );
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
