import { namedPerson, type LooseEnds, type Person } from '@lanyard/core/api/people';
import { toCents } from '@lanyard/core/rules/money';
import { sayCount } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useGoBack } from '@/app/navigation/screens';
import { Confirm } from '@/components/common/Dialog';
import { FactRow } from '@/components/common/FactRow';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { FormSection } from '@/components/form/FormSection';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useSayMoney } from '@/hooks/home';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';
import { sayNames } from '@/utils/names';
import { PersonField } from './PersonField';

const heirsForm = z.object({ reportsTo: namedPerson.nullable(), leadsTo: namedPerson.nullable() });
type Heirs = z.output<typeof heirsForm>;

function sayOutcome(
  { active }: Person,
  { reports, leads }: LooseEnds,
  { reportsTo, leadsTo }: Heirs,
): string {
  const sentences = [
    active && 'Their access ends at once.',
    reports.length > 0 &&
      (reportsTo
        ? `Their reports go to ${reportsTo.displayName}.`
        : 'Their reports are left with no approver.'),
    leads > 0 &&
      (leadsTo ? `Their leads go to ${leadsTo.displayName}.` : 'Their leads stay with them, unseen.'),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function LeaverForm({ person, looseEnds }: { person: Person; looseEnds: LooseEnds }): ReactElement {
  const goBack = useGoBack();
  const sayMoney = useSayMoney();
  const deactivate = useWrite('deactivateUser');
  const [heirs, setHeirs] = useState<Heirs | null>(null);
  const form = useCheckedForm(heirsForm, { reportsTo: null, leadsTo: null });
  const review = useSubmit(form, setHeirs);

  const { id, displayName, active } = person;
  async function confirm({ reportsTo, leadsTo }: Heirs): Promise<void> {
    await deactivate({ params: { id }, body: { reportsTo: reportsTo?.id, leadsTo: leadsTo?.id } });
    showToast(active ? `${displayName} deactivated` : 'Saved');
    goBack();
  }

  const { reports, toDecide, ownWaiting, walletAvailable, leads } = looseEnds;
  const hasWork = reports.length > 0 || leads > 0;
  const deed = active ? 'Deactivate' : 'Hand over';
  return (
    <Page
      footer={
        (active || hasWork) && (
          <SubmitButton control={form.control} task={review} label={deed} look={active ? 'danger' : 'main'} />
        )
      }
    >
      <FormSection title={`What ${displayName} leaves`}>
        <FactRow
          icon="people-outline"
          label="Reports"
          value={sayNames(reports.map((report) => report.displayName)) || 'None'}
        />
        <FactRow
          icon="checkmark-done-outline"
          label="Waiting for their decision"
          value={sayCount(toDecide, 'request')}
        />
        <FactRow
          icon="hourglass-outline"
          label="Their own, still pending"
          value={sayCount(ownWaiting, 'request')}
        />
        <FactRow icon="briefcase-outline" label="Pipeline" value={sayCount(leads, 'lead')} />
        <FactRow icon="wallet-outline" label="Wallet" value={sayMoney(walletAvailable)} />
        {toCents(walletAvailable) > 0 && (
          <Notice tone="neutral" message="Finance can pay a leaver’s balance as a final withdrawal." />
        )}
      </FormSection>
      {hasWork && (
        <FormSection title="Hand over">
          {reports.length > 0 && (
            <PersonField
              control={form.control}
              name="reportsTo"
              label="Reports go to"
              hint="Their waiting requests go with them"
              exceptId={id}
            />
          )}
          {leads > 0 && (
            <PersonField
              control={form.control}
              name="leadsTo"
              label="Leads go to"
              hint="Their meetings go with them"
              exceptId={id}
            />
          )}
        </FormSection>
      )}
      {heirs && (
        <Confirm
          title={active ? `Deactivate ${displayName}?` : `Hand over from ${displayName}?`}
          message={sayOutcome(person, looseEnds, heirs)}
          confirm={deed}
          danger={active}
          onConfirm={() => confirm(heirs)}
          onClose={() => setHeirs(null)}
        />
      )}
    </Page>
  );
}
