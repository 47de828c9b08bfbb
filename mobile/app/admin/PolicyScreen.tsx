import type { CompanyPolicy } from '@lanyard/core/api/home';
import { policyFields } from '@lanyard/core/api/policy';
import { LIMIT_NAMES } from '@lanyard/core/rules/policy';
import { useState, type ReactElement } from 'react';
import { useGoBack } from '@/app/navigation/screens';
import { Page } from '@/components/common/Page';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField, TextField } from '@/components/form/TextField';
import { UNSTORED } from '@/hooks/administration';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useHome } from '@/hooks/home';
import { useAnswer, useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';
import { editsTo } from '@/utils/edits';

const LIMIT_HINTS = [
  ['claimMaxPerItem', 'At zero, no claim can be submitted'],
  ['medicalAnnualCap', 'For each person, their family included. At zero, none can be asked for'],
  ['minWithdrawal', 'At zero, any amount can be withdrawn'],
] as const;

export function PolicyScreen(): ReactElement {
  const policy = useAnswer('getPolicy', {}, UNSTORED);
  return policy.data ? <PolicyForm policy={policy.data} /> : <Page source={policy} />;
}

function PolicyForm({ policy }: { policy: CompanyPolicy }): ReactElement {
  const goBack = useGoBack();
  const { currency } = useHome().company;
  const update = useWrite('updatePolicy');
  const [opened] = useState(policy);
  const form = useCheckedForm(policyFields, policy);
  const submit = useSubmit(form, async (values) => {
    await update({ body: editsTo(opened, values) });
    showToast('Policy saved');
    goBack();
  });

  return (
    <FormPage form={form} submit={submit} label="Save">
      <FormSection title={`Limits in ${currency}`}>
        {LIMIT_HINTS.map(([limit, hint]) => (
          <MoneyField
            key={limit}
            control={form.control}
            name={limit}
            label={LIMIT_NAMES[limit]}
            hint={hint}
            selectTextOnFocus
          />
        ))}
      </FormSection>
      <FormSection title="Help">
        <TextField
          control={form.control}
          name="supportNote"
          label="IT-support note"
          hint="Shown on everyone’s Profile. Say whom to ask, and how"
          icon="help-buoy-outline"
          multiline
        />
      </FormSection>
    </FormPage>
  );
}
