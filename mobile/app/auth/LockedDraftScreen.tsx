import { toDay } from '@lanyard/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { ClaimFields } from '@/components/claims/ClaimFields';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { SafeScreen } from '@/components/common/SafeScreen';
import { TopBar } from '@/components/common/TopBar';
import { SubmitButton } from '@/components/form/SubmitButton';
import { newDraft, useClaimForm } from '@/hooks/claims';
import { useSubmit } from '@/hooks/form';
import { keepDraft } from '@/stores/drafts';
import { showToast } from '@/stores/toast';

/** A new claim draft for someone locked out by a lack of signal. It shows nothing that is stored. */
export function LockedDraftScreen({ onClose }: { onClose: () => void }): ReactElement {
  const [draft] = useState(() => ({ ...newDraft(toDay(new Date())), category: null }));
  const form = useClaimForm(draft);
  const save = useSubmit(form, () => {
    keepDraft({ ...form.getValues(), id: draft.id });
    showToast('Draft saved');
    onClose();
  });

  return (
    <SafeScreen>
      <TopBar title="New claim" onBack={onClose} />
      <Page
        footer={<SubmitButton control={form.control} task={save} label="Save draft" whenOffline={null} />}
      >
        <Notice
          tone="neutral"
          message="This is saved on this phone. Submit it from Claims once you have entered your code."
        />
        <ClaimFields form={form} today={draft.expenseDate} />
      </Page>
    </SafeScreen>
  );
}
