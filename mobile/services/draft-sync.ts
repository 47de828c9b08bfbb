import { claimDraft, type Claim } from '@lanyard/core/api/claims';
import { randomUUID } from 'expo-crypto';
import { useConnection } from '@/stores/connection';
import {
  findDraft,
  forgetDraft,
  keepDraft,
  useDrafts,
  type FormPhoto,
  type LocalDraft,
} from '@/stores/drafts';
import { useSession } from '@/stores/session';
import { refusalOf } from '@/utils/refusals';
import { api } from './api';
import { refreshEverything } from './cache';
import { markSent, uploadPhotos } from './form-photos';

type ChangePhotos = (change: (photos: FormPhoto[]) => FormPhoto[]) => void;

const wordsOf = (claim: object): string => JSON.stringify(claimDraft.parse(claim));

/** Makes the server's copy of a draft the same as this one. */
export async function sendDraft(
  { photos, ...fields }: LocalDraft,
  changePhotos: ChangePhotos,
): Promise<Claim> {
  const photoIds = await uploadPhotos(photos, (sent) => changePhotos((all) => markSent(all, sent)));
  const body = { ...fields, photoIds };
  try {
    return await api('createClaim', { body });
  } catch (error) {
    const { code } = refusalOf(error);
    // The server sweeps photos that stay unattached, so the next try sends them afresh.
    if (code === 'photo_missing') changePhotos((all) => all.map(({ key, id }) => (key ? { key } : { id })));
    if (code !== 'changed') throw error;

    // It is past being a draft. If it says the same, a submission whose answer was lost has gone through.
    const submitted = await api('getClaim', { params: { id: fields.id } });
    if (wordsOf(submitted) !== wordsOf(body)) throw error;
    return submitted;
  }
}

/** A draft's id occurs once for each hold on it. */
const heldDraftIds: string[] = [];
let lastRound = Promise.resolve();

/** Excludes the draft `id` from `syncDrafts` until the returned function is called. */
export function holdDraft(id: string): () => void {
  heldDraftIds.push(id);
  return () => {
    heldDraftIds.splice(heldDraftIds.indexOf(id), 1);
    void syncDrafts();
  };
}

async function syncDraft(id: string): Promise<void> {
  const draft = findDraft(id);
  const canSend = useConnection.getState().isOnline && useSession.getState().phase === 'active';
  if (!draft || !canSend || heldDraftIds.includes(id) || !claimDraft.safeParse(draft).success) return;
  try {
    await sendDraft(draft, (change) => {
      const latest = findDraft(id);
      if (latest) keepDraft({ ...latest, photos: change(latest.photos) });
    });
    await refreshEverything();
    if (!heldDraftIds.includes(id) && isUnchanged(draft)) await forgetDraft(id);
  } catch (error) {
    if (refusalOf(error).code !== 'changed' || heldDraftIds.includes(id)) return;
    // It was submitted from elsewhere while this copy was edited, so the edits become a draft of their own.
    keepDraft({ ...(findDraft(id) ?? draft), id: randomUUID() });
    await forgetDraft(id, { keepPhotos: true });
  }
}

function isUnchanged(sent: LocalDraft): boolean {
  const typed = (draft?: LocalDraft): string =>
    JSON.stringify({ ...draft, photos: draft?.photos.map(({ key, id }) => key ?? id) });
  return typed(sent) === typed(findDraft(sent.id));
}

/** Moves this device's drafts to the server. One that cannot go yet stays for the next round. */
export function syncDrafts(): Promise<void> {
  return (lastRound = lastRound.then(async () => {
    for (const { id } of useDrafts.getState().drafts) await syncDraft(id);
  }));
}
