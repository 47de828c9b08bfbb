import { claimDraft, type Claim, type CLAIM_STATUSES } from '@lanyard/core/api/claims';
import type { Day } from '@lanyard/core/rules/calendar';
import { checkClaimFix, claimFaults } from '@lanyard/core/rules/claims';
import { enforce, Refused } from '@lanyard/core/rules/refusal';
import type { InfiniteData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { z } from 'zod';
import { api, type Answer } from '@/services/api';
import { queryClient, refreshEverything } from '@/services/cache';
import { holdDraft, sendDraft } from '@/services/draft-sync';
import {
  findDraft,
  forgetDraft,
  keepDraft,
  rememberCategory,
  useDrafts,
  type ClaimValues,
  type FormPhoto,
  type LocalDraft,
} from '@/stores/drafts';
import { refusalOf } from '@/utils/refusals';
import { FIELDS_WRONG, formFieldOf, useCheckedForm, useSubmit, type Form } from './form';
import { useHome, useToday } from './home';
import type { Whereabouts } from './location';
import { applyCachedFallback, usePages, useWrite, type Paged } from './server';
import type { Task } from './task';

export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export function useClaims(status?: ClaimStatus): Paged<Claim, Answer<'listClaims'>> {
  const claims = usePages('listClaims', { query: { status } });
  const cachedClaims = usePages('listClaims', { query: {} }, { enabled: false });
  return applyCachedFallback(claims, cachedClaims, (claim) => claim.status === status);
}

/** The claim as a list last showed it, which is all there is of it without a signal. */
export function listedClaim(id: string): Claim | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['listClaims'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Answer<'listClaims'>> | undefined)?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((claim) => claim.id === id);
}

export function newDraft(today: Day): LocalDraft {
  const category = useDrafts.getState().lastCategory;
  return { id: randomUUID(), category, amount: '', expenseDate: today, description: '', photos: [] };
}

export function draftOf({ id, category, amount, expenseDate, description, photoIds }: Claim): LocalDraft {
  const photos = photoIds.map((photoId) => ({ id: photoId }));
  return { id, category, amount: amount ?? '', expenseDate: expenseDate ?? '', description, photos };
}

const claimValues = claimDraft.omit({ photoIds: true }).extend({ photos: z.custom<FormPhoto[]>() });
type ParsedClaim = z.output<typeof claimValues>;
export type ClaimForm = Form<ClaimValues, ParsedClaim>;

/** A claim form that saves itself on the device as it is typed. */
export function useClaimForm({ id, ...values }: LocalDraft): ClaimForm {
  const form = useCheckedForm(claimValues as z.ZodType<ParsedClaim, ClaimValues>, values);
  const { subscribe } = form;
  useEffect(() => holdDraft(id), [id]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: (typed) => keepDraft({ ...typed.values, id }) }),
    [subscribe, id],
  );
  return form;
}

export function useSubmitClaim(
  id: string,
  form: ClaimForm,
  whereabouts: Whereabouts,
  onSubmitted: (claim: Claim) => void,
): Task {
  const { policy } = useHome();
  const today = useToday();
  const submit = useWrite('submitClaim');

  async function submitDraft(parsed: ParsedClaim): Promise<Claim> {
    const { fix } = await whereabouts.locate();
    enforce(checkClaimFix(fix ?? {}));
    const saved = await sendDraft({ ...form.getValues(), id }, (change) =>
      form.setValue('photos', change(form.getValues('photos'))),
    );
    const claim = saved.status === 'draft' ? await submit({ params: { id }, body: fix }) : saved;
    await Promise.all([forgetDraft(id), parsed.category && rememberCategory(parsed.category)]);
    if (claim === saved) void refreshEverything();
    return claim;
  }

  return useSubmit(form, async (parsed) => {
    // These rules bind a submission and not a draft, so they are not part of the form's own check.
    const faults = claimFaults({ ...parsed, photoCount: parsed.photos.length }, policy, today);
    const marked = faults.flatMap(({ fields = {} }) => Object.entries(fields));
    for (const [field, message] of marked)
      form.setError(formFieldOf(field) as keyof ClaimValues, { message });
    if (faults[0]) throw new Refused(faults.find(({ fields }) => !fields) ?? FIELDS_WRONG);

    // The form's own hold ends on Back, and `syncDrafts` would then send the draft a second time.
    const releaseDraft = holdDraft(id);
    onSubmitted(await submitDraft(parsed).finally(releaseDraft));
  });
}

/** Deletes the draft wherever it is. One that the server is not known to have needs no signal. */
export async function deleteDraft(id: string): Promise<void> {
  await api('deleteClaim', { params: { id } }).catch((error: unknown) => {
    const isOnlyHere = findDraft(id) && !listedClaim(id);
    if (refusalOf(error).code !== 'not_found' && !isOnlyHere) throw error;
  });
  await forgetDraft(id);
  void refreshEverything();
}
