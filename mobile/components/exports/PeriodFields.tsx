import { usualPeriods, type Period } from '@lanyard/core/rules/exports';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chips } from '@/components/common/Chips';
import { Split, Stack } from '@/components/common/Layout';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import type { Form } from '@/hooks/form';
import { useToday } from '@/hooks/home';
import { useIsWide } from '@/hooks/layout';

export function PeriodFields({ form }: { form: Form<Period> }): ReactElement {
  const { control } = form;
  const Dates = useIsWide() ? Split : Stack;
  const { from, to } = useWatch({ control });
  const options = Object.entries(usualPeriods(useToday())).map(([label, value]) => ({ label, value }));
  const usual = options.find(({ value }) => value.from === from && value.to === to);
  const checkEnd = (): void => void form.trigger('to');
  return (
    <FormSection title="Period">
      <Chips
        label="Period"
        options={options}
        value={usual?.value}
        onChange={(period) => form.reset(period)}
      />
      <Dates gap={12}>
        <MomentField control={control} name="from" label="From" mode="date" onChosen={checkEnd} />
        <MomentField control={control} name="to" label="To" mode="date" onChosen={checkEnd} />
      </Dates>
    </FormSection>
  );
}
