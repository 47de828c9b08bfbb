import type { Day } from '@lanyard/core/rules/calendar';
import {
  CATEGORY_NAMES,
  CLAIM_CATEGORIES,
  oldestExpenseDate,
  type ClaimCategory,
} from '@lanyard/core/rules/claims';
import { MOST_PHOTOS } from '@lanyard/core/rules/photos';
import type { ReactElement } from 'react';
import type { IconName } from '@/components/common/Icon';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { MoneyField, TextField } from '@/components/form/TextField';
import { PhotosField } from '@/components/photos/PhotosField';
import type { ClaimForm } from '@/hooks/claims';

const ICONS: Record<ClaimCategory, IconName> = {
  travel: 'car',
  meals: 'restaurant',
  lodging: 'bed',
  materials: 'hammer',
  other: 'ellipsis-horizontal',
};
const CATEGORIES = CLAIM_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_NAMES[value],
  icon: ICONS[value],
}));

export function ClaimFields({
  form: { control },
  today,
  amountHint,
}: {
  form: ClaimForm;
  today: Day;
  amountHint?: string;
}): ReactElement {
  return (
    <>
      <FormSection title="Receipts">
        <PhotosField control={control} name="photos" hint={`From 1 to ${MOST_PHOTOS} photos`} />
      </FormSection>
      <FormSection title="Expense">
        <MoneyField control={control} name="amount" label="Amount" hint={amountHint} />
        <ChoiceField control={control} name="category" label="Category" options={CATEGORIES} />
        <MomentField
          control={control}
          name="expenseDate"
          label="Date"
          mode="date"
          earliest={oldestExpenseDate(today)}
          latest={today}
        />
        <TextField
          control={control}
          name="description"
          label="Description"
          icon="document-text-outline"
          placeholder="What was it for?"
          multiline
        />
      </FormSection>
    </>
  );
}
