import { MOST_PHOTOS } from '@lanyard/core/rules/photos';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { sayCount } from '@lanyard/core/rules/wording';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, useFormState, type FieldValues } from 'react-hook-form';
import { Linking, Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { deferSubmitUntil } from '@/hooks/form';
import { useTask } from '@/hooks/task';
import { device } from '@/services/device';
import { pickPictures, recoverPictures, removeConfidentialPhotos, takeIn } from '@/services/form-photos';
import type { Picture } from '@/services/gallery';
import type { FormPhoto } from '@/stores/drafts';
import { Camera } from './Camera';
import { PhotoStrip } from './PhotoStrip';

type PictureSource = () => Promise<Picture[]>;

type Props<Values extends FieldValues, Parsed> = Omit<FieldProps<Values, Parsed>, 'label'> & {
  /** The photos leave the device with the form, and are never cached. */
  confidential?: boolean;
};

/** Photos from the camera or the gallery, shrunk and kept on the device until they are sent. */
export function PhotosField<Values extends FieldValues, Parsed>({
  control,
  name,
  hint,
  confidential,
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { isSubmitting } = useFormState({ control });
  const photos: FormPhoto[] = value;
  const room = MOST_PHOTOS - photos.length;
  const [camera, setCamera] = useState<'closed' | 'open' | 'unusable'>('closed');

  async function addPictures(source: PictureSource): Promise<void> {
    const pictures = await source();
    let all = photos;
    for (const picture of pictures.slice(0, room)) {
      const photo = await takeIn(picture, confidential).catch(() => null);
      if (photo) onChange((all = [...all, photo]));
    }
    for (const { uri } of pictures) device().photos.discard(uri);
    const missed = photos.length + pictures.length - all.length;
    const reason =
      pictures.length > room ? `${MOST_PHOTOS} is the most` : 'Use a JPEG or PNG, or take a new one';
    if (missed > 0)
      throw new Refused(
        refuse('photo_not_added', `${sayCount(missed, 'photo')} could not be added. ${reason}`),
      );
  }
  const add = useTask((source: PictureSource) => deferSubmitUntil(control, addPictures(source)));

  const recover = useEffectEvent(async () => {
    const pictures = await recoverPictures(confidential);
    if (pictures.length > 0) await add.run(async () => pictures);
  });
  useEffect(() => {
    void recover();
    return () => void (confidential && removeConfidentialPhotos());
  }, [confidential]);

  async function openCamera(): Promise<void> {
    setCamera(
      (await device()
        .gallery.mayUseCamera()
        .catch(() => false))
        ? 'open'
        : 'unusable',
    );
  }

  function remove(photo: FormPhoto): void {
    onChange(photos.filter((kept) => kept !== photo));
    if (photo.key) void device().photos.remove(photo.key);
  }

  const isFixed = add.isBusy || isSubmitting;
  return (
    <FieldFrame hint={hint} error={add.refusal?.message ?? error?.message}>
      {photos.length > 0 && (
        <PhotoStrip photos={photos} confidential={confidential} onRemove={isFixed ? undefined : remove} />
      )}
      {camera === 'unusable' && (
        <Notice
          tone="pending"
          icon="camera"
          message="Lanyard cannot use the camera. Allow it in settings, or choose from your gallery."
        >
          {Platform.OS !== 'web' && (
            <Button look="plain" label="Open settings" onPress={() => Linking.openSettings()} />
          )}
        </Notice>
      )}
      {room > 0 && (
        <ButtonRow>
          <Button look="plain" icon="camera-outline" label="Camera" disabled={isFixed} onPress={openCamera} />
          <Button
            look="plain"
            icon="images-outline"
            label="Gallery"
            busy={add.isBusy}
            disabled={isSubmitting}
            onPress={() => add.run(() => pickPictures(room, confidential))}
          />
        </ButtonRow>
      )}
      {camera === 'open' && (
        <Camera
          onClose={() => setCamera('closed')}
          onFailed={() => setCamera('unusable')}
          onTaken={(picture) => {
            setCamera('closed');
            void add.run(async () => [picture]);
          }}
        />
      )}
    </FieldFrame>
  );
}
