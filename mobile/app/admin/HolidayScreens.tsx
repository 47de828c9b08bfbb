import { yearInQuery, type Holiday } from '@lanyard/core/api/leave';
import { holidayForm } from '@lanyard/core/api/leave-admin';
import { yearOf } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import { Confirm } from '@/components/common/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { TextField } from '@/components/form/TextField';
import { HolidayList } from '@/components/leave/HolidayList';
import { ImportRow } from '@/components/leave/ImportRow';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useThisYear } from '@/hooks/leave';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';

const KEEPS_ITS_COUNT = 'Leave that was already requested keeps its day count';

export function AdminHolidaysScreen({
  route: { params },
  navigation,
}: ScreenProps<'AdminHolidays'>): ReactElement {
  const thisYear = useThisYear();
  const remove = useWrite('removeHoliday');
  const [unwanted, setUnwanted] = useState<Holiday | null>(null);
  return (
    <>
      <HolidayList
        year={yearInQuery.safeParse(params?.year).data ?? thisYear}
        onYear={(year) => navigation.setParams({ year: String(year) })}
        renderAction={(holiday) => (
          <IconButton
            icon="trash-outline"
            label={`Remove ${holiday.name}`}
            onPress={() => setUnwanted(holiday)}
          />
        )}
        create={{ label: 'New holiday', onPress: () => navigation.navigate('NewHoliday') }}
      >
        <ImportRow kind="holidays" hint="A calendar or a spreadsheet of dates" />
      </HolidayList>
      {unwanted && (
        <Confirm
          title={`Remove ${unwanted.name}?`}
          message={`${sayDay(unwanted.date)} will be an ordinary day again. ${KEEPS_ITS_COUNT}.`}
          confirm="Remove"
          danger
          onConfirm={() =>
            remove({ params: { date: unwanted.date } }).then(() => showToast('Holiday removed'))
          }
          onClose={() => setUnwanted(null)}
        />
      )}
    </>
  );
}

export function NewHolidayScreen({ navigation }: ScreenProps<'NewHoliday'>): ReactElement {
  const add = useWrite('addHoliday');
  const form = useCheckedForm(holidayForm, { name: '', date: '' });
  const submit = useSubmit(form, async (body) => {
    const { date } = await add({ body });
    showToast('Holiday added');
    if (navigation.isFocused()) navigation.popTo('AdminHolidays', { year: String(yearOf(date)) });
  });
  return (
    <FormPage form={form} submit={submit} label="Add holiday">
      <FormSection title="Holiday">
        <TextField
          control={form.control}
          name="name"
          label="Name"
          icon="sunny-outline"
          autoCapitalize="words"
        />
        <MomentField control={form.control} name="date" label="Date" mode="date" hint={KEEPS_ITS_COUNT} />
      </FormSection>
    </FormPage>
  );
}
