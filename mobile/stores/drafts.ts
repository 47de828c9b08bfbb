import type { ClaimCategory } from '@lanyard/core/rules/claims';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { device } from '@/services/device';
import { showToast } from './toast';

/** A photo in a form: on this device under `key`, on the server under `id`, or both. */
export interface FormPhoto {
  key?: string;
  id?: string;
}

/** A claim as it was typed, which need not be valid yet. */
export interface ClaimValues {
  category: ClaimCategory | null;
  amount: string;
  expenseDate: string;
  description: string;
  photos: FormPhoto[];
}

export interface LocalDraft extends ClaimValues {
  /** The id that it has, or will have, on the server. */
  id: string;
}

interface DraftsState {
  userId: string | null;
  drafts: LocalDraft[];
  lastCategory: ClaimCategory;
}

export const useDrafts = create<DraftsState>(() => ({ userId: null, drafts: [], lastCategory: 'travel' }));

// Each draft is an entry of its own, so that two browser tabs never write over each other's.
const DRAFT = 'draft/';
const prefixFor = (userId: string | null): string => `${DRAFT}${userId}/`;
const categoryKey = (userId: string | null): string => `last-category/${userId}`;

export async function openDrafts(userId: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixFor(userId)));
  const drafts = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) =>
    json ? (JSON.parse(json) as LocalDraft) : [],
  );
  const lastCategory = (await AsyncStorage.getItem(categoryKey(userId))) as ClaimCategory | null;
  useDrafts.setState({
    ...useDrafts.getInitialState(),
    userId,
    drafts,
    ...(lastCategory && { lastCategory }),
  });
}

/** Everyone's, since a colleague whose session ended here may have left some. */
export async function countStoredDrafts(): Promise<number> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(DRAFT)).length;
}

export function closeDrafts(): void {
  useDrafts.setState(useDrafts.getInitialState());
}

export function findDraft(id: string): LocalDraft | undefined {
  return useDrafts.getState().drafts.find((draft) => draft.id === id);
}

export function keepDraft(draft: LocalDraft): void {
  const { userId, drafts } = useDrafts.getState();
  if (!userId) return;
  useDrafts.setState({ drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)] });
  AsyncStorage.setItem(prefixFor(userId) + draft.id, JSON.stringify(draft)).catch(() =>
    showToast('This device is full, so the draft could not be saved on it'),
  );
}

export async function forgetDraft(id: string, { keepPhotos = false } = {}): Promise<void> {
  const { userId, drafts } = useDrafts.getState();
  const photos = keepPhotos ? [] : (findDraft(id)?.photos ?? []);
  useDrafts.setState({ drafts: drafts.filter((draft) => draft.id !== id) });
  await AsyncStorage.removeItem(prefixFor(userId) + id);
  await Promise.all(photos.map(({ key }) => key && device().photos.remove(key)));
}

export function rememberCategory(lastCategory: ClaimCategory): Promise<void> {
  useDrafts.setState({ lastCategory });
  return AsyncStorage.setItem(categoryKey(useDrafts.getState().userId), lastCategory);
}
