import { leaveTypeForm, type LeaveType } from '@lanyard/core/api/leave-admin';
import type { ReactElement } from 'react';
import { useGoBack, useScreens, type ScreenProps } from '@/app/navigation/screens';
import { ListPage } from '@/components/common/ListPage';
import { Row } from '@/components/common/Row';
import { Well } from '@/components/common/Well';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { NotListed } from '@/components/leave/NotListed';
import { KIND_LOOKS } from '@/components/requests/kinds';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useLeaveTypes } from '@/hooks/leave';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';

export function LeaveTypesScreen(): ReactElement {
  const screens = useScreens();
  return (
    <ListPage
      source={useLeaveTypes()}
      keyOf={({ id }) => id}
      row={({ id, name, paid, shownOnHome }) => (
        <Row
          leading={<Well {...KIND_LOOKS.leave.emblem} />}
          title={name}
          lines={[`${paid ? 'Paid' : 'Unpaid'}${shownOnHome ? ' · Shown on Home' : ''}`]}
          onPress={() => screens.navigate('LeaveType', { id })}
        />
      )}
      empty={{
        icon: 'calendar-outline',
        title: 'No leave types',
        hint: 'Add each kind of leave that staff can ask for.',
      }}
      create={{ label: 'New leave type', onPress: () => screens.navigate('NewLeaveType') }}
    />
  );
}

export function NewLeaveTypeScreen(): ReactElement {
  return <LeaveTypeForm />;
}

export function LeaveTypeScreen({ route: { params } }: ScreenProps<'LeaveType'>): ReactElement {
  const types = useLeaveTypes();
  const type = types.items.find(({ id }) => id === params.id);
  return type ? <LeaveTypeForm type={type} /> : <NotListed source={types} />;
}

function LeaveTypeForm({ type }: { type?: LeaveType }): ReactElement {
  const goBack = useGoBack();
  const add = useWrite('addLeaveType');
  const edit = useWrite('editLeaveType');
  const form = useCheckedForm(leaveTypeForm, { name: type?.name ?? '', paid: type?.paid ?? true });
  const submit = useSubmit(form, async (body) => {
    const { name } = await (type ? edit({ params: { id: type.id }, body }) : add({ body }));
    showToast(type ? `${name} saved` : `${name} added. Set its entitlements next`);
    goBack();
  });
  return (
    <FormPage form={form} submit={submit} label={type ? 'Save' : 'Add leave type'}>
      <FormSection title="Leave type">
        <TextField
          control={form.control}
          name="name"
          label="Name"
          icon="pricetag-outline"
          placeholder="Such as Parental"
        />
        <SwitchField control={form.control} name="paid" label="Paid" hint="Staff are paid for these days" />
      </FormSection>
    </FormPage>
  );
}
