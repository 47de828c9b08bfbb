import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import { ClaimEditor } from '@/components/claims/ClaimEditor';
import { Page } from '@/components/common/Page';
import { draftOf, listedClaim, newDraft } from '@/hooks/claims';
import { useToday } from '@/hooks/home';
import { useAnswer } from '@/hooks/server';
import { findDraft, type LocalDraft } from '@/stores/drafts';

export function NewClaimScreen(): ReactElement {
  const today = useToday();
  const [draft] = useState(() => newDraft(today));
  return <ClaimEditor draft={draft} />;
}

function draftAtHand(id: string): LocalDraft | undefined {
  const listed = listedClaim(id);
  return findDraft(id) ?? (listed && draftOf(listed));
}

export function ClaimDraftScreen({ route: { params } }: ScreenProps<'ClaimDraft'>): ReactElement {
  const [atHand] = useState(() => draftAtHand(params.id));
  const fetched = useAnswer('getClaim', { params }, { enabled: !atHand, stored: false });
  const draft = atHand ?? (fetched.data && draftOf(fetched.data));
  return draft ? <ClaimEditor draft={draft} deletable /> : <Page source={fetched} />;
}
