import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { usePhotoSource } from '@/hooks/photos';
import { useUploadProgress } from '@/services/form-photos';
import type { FormPhoto } from '@/stores/drafts';
import { themed } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { DARKROOM } from '@/theme/palette';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: FormPhoto[];
  /** Keeps the images out of every cache. */
  confidential?: boolean;
  onRemove?: (photo: FormPhoto) => void;
}

/** Thumbnails that open full screen. */
export function PhotoStrip({ photos, confidential, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const [opened, setOpened] = useState<number | null>(null);
  const cachePolicy = confidential ? 'none' : 'memory';

  return (
    <Inline wrap gap={8}>
      {photos.map((photo, index) => (
        <View key={photo.key ?? photo.id}>
          <Pressable
            role="button"
            aria-label={`Open photo ${index + 1}`}
            onPress={() => setOpened(index)}
            style={styles.thumb}
          >
            <Thumb photo={photo} cachePolicy={cachePolicy} />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo)}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" size={18} color={DARKROOM.text} />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {opened !== null && (
        <PhotoViewer photos={photos} index={opened} onShow={setOpened} cachePolicy={cachePolicy} />
      )}
    </Inline>
  );
}

function Thumb({ photo, cachePolicy }: { photo: FormPhoto; cachePolicy: 'none' | 'memory' }): ReactElement {
  const styles = useStyles();
  const sent = useUploadProgress((progress) => progress[photo.key ?? '']);
  const [hasFailed, setFailed] = useState(false);
  return (
    <>
      <Icon name="image-outline" size={28} />
      {hasFailed && (
        <Text variant="caption" ink="muted" centred>
          Not loaded
        </Text>
      )}
      <Image
        source={usePhotoSource(photo, 'thumb')}
        cachePolicy={cachePolicy}
        accessibilityLabel="Photo"
        onLoad={() => setFailed(false)}
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {sent !== undefined && (
        <View style={styles.progress}>
          <ProgressBar aria-label="Sending" progress={sent} />
        </View>
      )}
    </>
  );
}

const useStyles = themed(({ field, border }) => ({
  thumb: {
    width: 100,
    height: 100,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: field,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'flex-end',
    padding: 4,
  },
  cross: { padding: 3, borderRadius: RADIUS, backgroundColor: DARKROOM.veil },
  progress: { position: 'absolute', left: 6, right: 6, bottom: 6, height: 4 },
}));
