import { medicalForm, type MedicalAllowance } from '@lanyard/core/api/medical';
import {
  checkCapIsSet,
  checkMedical,
  DOCUMENT_NEEDED,
  RELATION_NAMES,
  RELATIONS,
} from '@lanyard/core/rules/medical';
import { MOST_PHOTOS } from '@lanyard/core/rules/photos';
import { enforce } from '@lanyard/core/rules/refusal';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useGoBack } from '@/app/navigation/screens';
import { Notice } from '@/components/common/Notice';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField, TextField } from '@/components/form/TextField';
import { PhotosField } from '@/components/photos/PhotosField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useSayMoney } from '@/hooks/home';
import { useWrite } from '@/hooks/server';
import { markSent, uploadPhotos } from '@/services/form-photos';
import type { FormPhoto } from '@/stores/drafts';
import { showToast } from '@/stores/toast';
import { AllowanceCard } from './AllowanceCard';

const medicalValues = medicalForm
  .omit({ photoIds: true })
  .extend({ photos: z.array(z.custom<FormPhoto>()).min(1, DOCUMENT_NEEDED.message) });

const PATIENTS = RELATIONS.map((value) => ({ value, label: RELATION_NAMES[value] }));

/** Unlike a claim it keeps no draft, so that nothing of it stays on the device. */
export function MedicalForm({ allowance }: { allowance: MedicalAllowance }): ReactElement {
  const sayMoney = useSayMoney();
  const goBack = useGoBack();
  const request = useWrite('requestMedical');
  // After a lost response, `allowance` already counts this request and would block its retry.
  const [allowanceAtSubmit, setAllowanceAtSubmit] = useState<MedicalAllowance>();
  const form = useCheckedForm(
    medicalValues,
    { amount: '', relation: 'self', description: '', photos: [] },
    ({ amount, photos }) =>
      checkMedical({ amount, photoCount: photos.length }, allowanceAtSubmit ?? allowance),
  );
  const submit = useSubmit(form, async ({ photos, ...fields }) => {
    enforce(checkCapIsSet(allowance));
    const photoIds = await uploadPhotos(photos, (sent) =>
      form.setValue('photos', markSent(form.getValues('photos'), sent)),
    );
    setAllowanceAtSubmit(allowanceAtSubmit ?? allowance);
    const { amount } = await request({ body: { ...fields, photoIds } });
    showToast(`${sayMoney(amount)} requested`);
    goBack();
  });

  const { control } = form;
  return (
    <FormPage form={form} submit={submit} label="Submit">
      <AllowanceCard allowance={allowance} />
      <FormSection title="Treatment">
        <MoneyField control={control} name="amount" label="Amount" />
        <ChoiceField control={control} name="relation" label="Patient" options={PATIENTS} />
        <TextField
          control={control}
          name="description"
          label="Description"
          icon="document-text-outline"
          placeholder="What are the funds for?"
          autoComplete="off"
          multiline
        />
      </FormSection>
      <FormSection title="Documents">
        <PhotosField
          control={control}
          name="photos"
          confidential
          hint={`From 1 to ${MOST_PHOTOS} photos of a bill or a doctor’s letter`}
        />
        <Notice
          tone="neutral"
          icon="lock-closed-outline"
          message="Only you and the manager who decides can read the details and documents. Finance sees your name and the amount."
        />
      </FormSection>
    </FormPage>
  );
}
