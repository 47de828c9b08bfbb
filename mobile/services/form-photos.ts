import { refuse, Refused } from '@lanyard/core/rules/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { create } from 'zustand';
import type { FormPhoto } from '@/stores/drafts';
import { api } from './api';
import { device } from './device';
import type { JpegSettings, Picture } from './gallery';

const PHOTO_GONE = refuse('photo_gone', 'A photo is no longer on this device. Remove it and add it again');
/** Marks the key of a photo that must not outlive its form. */
const CONFIDENTIAL = 'confidential-';
const LAST_PICK_KEY = 'last-pick-confidential';

/** 400 KB, less the multipart headers. */
const MAX_UPLOAD_BYTES = 399_000;
const BEST_JPEG_SETTINGS: JpegSettings = { maxPixels: 2_000_000, quality: 0.6 };
const MIN_JPEG_QUALITY = 0.4;
const PIXEL_REDUCTION_FACTOR = 0.7;

/** How much of each photo has gone up, by its key. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

/** Returns the URI of a temporary JPEG, encoded with the best settings that fit `MAX_UPLOAD_BYTES`. */
async function compressPicture(picture: Picture, settings = BEST_JPEG_SETTINGS): Promise<string> {
  const { gallery, photos } = device();
  const { uri, byteCount } = await gallery.shrink(picture, settings);
  if (byteCount <= MAX_UPLOAD_BYTES) return uri;

  photos.discard(uri);
  // Text stays more readable at a lower quality than at a lower resolution, so the quality drops first.
  const maxPixels =
    settings.quality > MIN_JPEG_QUALITY ? settings.maxPixels : settings.maxPixels * PIXEL_REDUCTION_FACTOR;
  return compressPicture(picture, { maxPixels, quality: MIN_JPEG_QUALITY });
}

export async function takeIn(picture: Picture, confidential = false): Promise<FormPhoto> {
  const { photos } = device();
  const key = (confidential ? CONFIDENTIAL : '') + randomUUID();
  const uri = await compressPicture(picture);
  await photos.keep(key, uri).finally(() => photos.discard(uri));
  return { key };
}

/** Opens the gallery. Records `confidential` first, because Android may kill the app during the pick. */
export async function pickPictures(maxCount: number, confidential = false): Promise<Picture[]> {
  if (Platform.OS === 'android') await AsyncStorage.setItem(LAST_PICK_KEY, String(confidential));
  return device().gallery.pick(maxCount);
}

/** Returns the result of an interrupted pick, if a form with the same `confidential` value started it. */
export async function recoverPictures(confidential = false): Promise<Picture[]> {
  const isSameFormKind = (await AsyncStorage.getItem(LAST_PICK_KEY)) === String(confidential);
  return isSameFormKind ? device().gallery.recoverPick() : [];
}

const activeUploads = new Set<Promise<string[]>>();

/** Waits for `activeUploads` first, because a submission continues after its form is closed. */
export async function removeConfidentialPhotos(): Promise<void> {
  const { photos } = device();
  const keys = (await photos.keys()).filter((key) => key.startsWith(CONFIDENTIAL));
  await Promise.allSettled(activeUploads);
  for (const key of keys) await photos.remove(key);
}

async function upload(key: string): Promise<string> {
  const file = await device().photos.partOf(key);
  if (!file) throw new Refused(PHOTO_GONE);
  const onProgress = (fraction?: number): void => useUploadProgress.setState({ [key]: fraction });
  onProgress(0);
  const { id } = await api('uploadPhoto', { file }, { onProgress }).finally(onProgress);
  return id;
}

/**
 * Sends the photos that the server lacks, one at a time, and gives the ids of all. `onSent` is told after
 * each, so that a retry sends only those that are left.
 */
export function uploadPhotos(
  photos: FormPhoto[],
  onSent: (photo: Required<FormPhoto>) => void,
): Promise<string[]> {
  const activeUpload = uploadSequentially(photos, onSent);
  activeUploads.add(activeUpload);
  return activeUpload.finally(() => activeUploads.delete(activeUpload));
}

async function uploadSequentially(
  photos: FormPhoto[],
  onSent: (photo: Required<FormPhoto>) => void,
): Promise<string[]> {
  const ids: string[] = [];
  for (const { key = '', id: known } of photos) {
    const id = known ?? (await upload(key));
    if (!known) onSent({ key, id });
    ids.push(id);
  }
  return ids;
}

export function markSent(photos: FormPhoto[], sent: Required<FormPhoto>): FormPhoto[] {
  return photos.map((photo) => (photo.key === sent.key ? sent : photo));
}
