import { readAmount, toCents } from '@lanyard/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useGoBack } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { Confirm } from '@/components/common/Dialog';
import { Page } from '@/components/common/Page';
import { FormSection } from '@/components/form/FormSection';
import { SubmitButton } from '@/components/form/SubmitButton';
import { LocationLine } from '@/components/map/LocationLine';
import { deleteDraft, useClaimForm, useSubmitClaim } from '@/hooks/claims';
import { useSubmit } from '@/hooks/form';
import { useHome, useSayMoney, useToday } from '@/hooks/home';
import { useWhereabouts } from '@/hooks/location';
import { keepDraft, type LocalDraft } from '@/stores/drafts';
import { showToast } from '@/stores/toast';
import { ClaimFields } from './ClaimFields';
import { DuplicateNotice } from './DuplicateNotice';

export function ClaimEditor({ draft, deletable }: { draft: LocalDraft; deletable?: boolean }): ReactElement {
  const { id } = draft;
  const { claimMaxPerItem } = useHome().policy;
  const sayMoney = useSayMoney();
  const goBack = useGoBack();
  const form = useClaimForm(draft);
  const whereabouts = useWhereabouts();
  const [isDeleting, setDeleting] = useState(false);

  const finish = (message: string): void => {
    showToast(message);
    goBack();
  };
  const submit = useSubmitClaim(id, form, whereabouts, () => finish('Claim submitted'));
  const save = useSubmit(form, () => {
    keepDraft({ ...form.getValues(), id });
    finish('Draft saved');
  });

  function formatDeleteMessage(): string {
    const parsed = readAmount(form.getValues('amount'));
    const subject = 'amount' in parsed ? `The draft for ${sayMoney(parsed.amount)}` : 'The draft';
    return `${subject} and its photos will be deleted.`;
  }

  const footer = (
    <>
      <DuplicateNotice id={id} form={form} />
      <SubmitButton
        control={form.control}
        task={submit}
        label="Submit"
        whenOffline="You are offline. This is saved as a draft, to submit later."
        beside={<Button look="plain" label="Save draft" disabled={submit.isBusy} onPress={save.run} />}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <ClaimFields
        form={form}
        today={useToday()}
        amountHint={toCents(claimMaxPerItem) ? `At most ${sayMoney(claimMaxPerItem)}` : undefined}
      />
      <FormSection title="Location">
        <LocationLine whereabouts={whereabouts} purpose="to verify a claim as you submit it" />
      </FormSection>
      {deletable && (
        <Button look="danger" icon="trash-outline" label="Delete draft" onPress={() => setDeleting(true)} />
      )}
      {isDeleting && (
        <Confirm
          title="Delete this draft?"
          message={formatDeleteMessage()}
          confirm="Delete"
          danger
          worksOffline
          onConfirm={() => deleteDraft(id).then(() => finish('Draft deleted'))}
          onClose={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
