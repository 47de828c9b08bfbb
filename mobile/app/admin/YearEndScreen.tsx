import { id } from '@lanyard/core/api/fields';
import { typedDays } from '@lanyard/core/api/leave-admin';
import { yearToClose } from '@lanyard/core/rules/entitlements';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useScreens } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import type { Option } from '@/components/common/Chips';
import { Stack } from '@/components/common/Layout';
import { Page } from '@/components/common/Page';
import { Text } from '@/components/common/Text';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { YearSwitcher } from '@/components/leave/YearSwitcher';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useToday } from '@/hooks/home';
import { useLeaveTypes } from '@/hooks/leave';

export function YearEndScreen(): ReactElement {
  const screens = useScreens();
  const types = useLeaveTypes();
  const [year, setYear] = useState(yearToClose(useToday()));
  return (
    <Page source={types}>
      <Stack>
        <YearSwitcher title="Year to close" year={year} onChange={setYear} />
        <FormSection title="1. Copy entitlements">
          <Text>
            Everyone gets their days of {year} again in {year + 1}. What is already set for {year + 1} stays
            as it is.
          </Text>
          <Button
            look="plain"
            label="Preview the copy"
            onPress={() => screens.navigate('YearEndCopy', { year: String(year) })}
          />
        </FormSection>
      </Stack>
      <CarryOverStep year={year} types={types.options} />
    </Page>
  );
}

const typedCarryOver = z.object({ leaveTypeId: id, capDays: typedDays });

function CarryOverStep({ year, types }: { year: number; types: Option<string>[] }): ReactElement {
  const screens = useScreens();
  const form = useCheckedForm(typedCarryOver, { leaveTypeId: types[0]?.value, capDays: '' });
  const preview = useSubmit(form, ({ leaveTypeId, capDays }) =>
    screens.navigate('YearEndCarryOver', { year: String(year), leaveTypeId, capDays: String(capDays) }),
  );
  return (
    <FormSection title="2. Carry over unused days">
      <Text>
        Days that are neither used nor pending move from {year} to {year + 1}. Running this again never
        carries more than the cap.
      </Text>
      <ChoiceField control={form.control} name="leaveTypeId" label="Leave type" options={types} />
      <TextField
        control={form.control}
        name="capDays"
        label="Cap in days"
        icon="calendar-outline"
        inputMode="decimal"
        hint="The most that one person carries over"
      />
      <Button look="plain" label="Preview the carry-over" onPress={preview.run} />
    </FormSection>
  );
}
