import { leadForm, type Lead, type LeadFields } from '@lanyard/core/api/leads';
import { sayLikeness, type Likeness, type Stage } from '@lanyard/core/rules/leads';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Notice } from '@/components/common/Notice';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField, TextField } from '@/components/form/TextField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useSaveLead, useSimilarLeads } from '@/hooks/leads';
import { showToast } from '@/stores/toast';
import { STAGE_OPTIONS } from './stages';

interface Props {
  /** Left out, the form adds a lead. */
  lead?: Lead;
  stage: Stage;
  onSaved: (lead: Lead) => void;
}

export function LeadForm({ lead, stage, onSaved }: Props): ReactElement {
  const save = useSaveLead(lead);
  const form = useCheckedForm(leadForm, {
    company: lead?.company ?? '',
    contactName: lead?.contactName ?? '',
    phone: lead?.phone ?? '',
    email: lead?.email ?? '',
    stage,
    estValue: lead?.estValue ?? '',
    notes: lead?.notes ?? '',
  });
  const submit = useSubmit(form, async (fields) => {
    onSaved(await save(fields));
    showToast('Lead saved');
  });
  const { control } = form;
  const asName = { control, autoCapitalize: 'words', autoCorrect: false } as const;

  return (
    <FormPage form={form} submit={submit} label="Save lead">
      <FormSection title="Contact">
        <TextField {...asName} name="company" label="Company" icon="business-outline" />
        <AlreadyHeld control={control} name="company" exceptId={lead?.id} />
        <TextField {...asName} name="contactName" label="Contact name" icon="person-outline" />
        <TextField
          control={control}
          name="phone"
          label="Phone (optional)"
          icon="call-outline"
          inputMode="tel"
        />
        <AlreadyHeld control={control} name="phone" exceptId={lead?.id} />
        <TextField
          control={control}
          name="email"
          label="E-mail (optional)"
          icon="mail-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <AlreadyHeld control={control} name="email" exceptId={lead?.id} />
      </FormSection>
      <FormSection title="Deal">
        <ChoiceField control={control} name="stage" label="Stage" options={STAGE_OPTIONS} />
        <MoneyField control={control} name="estValue" label="Estimated value (optional)" />
        <TextField control={control} name="notes" label="Notes (optional)" icon="create-outline" multiline />
      </FormSection>
    </FormPage>
  );
}

interface HeldProps {
  control: Control<LeadFields, unknown, LeadFields>;
  name: Likeness;
  exceptId?: string;
}

/** Warns, under a field, that another of my leads has the same value there. */
function AlreadyHeld({ control, name, exceptId }: HeldProps): ReactElement | null {
  const typed = useWatch({ control, name });
  const [similar] = useSimilarLeads({ [name]: typed, exceptId });
  if (!similar) return null;
  return (
    <View role="status" aria-live="polite">
      <Notice tone="pending" message={sayLikeness(similar)} />
    </View>
  );
}
