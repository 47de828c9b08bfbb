import { typedDays, type PersonBalance } from '@lanyard/core/api/leave-admin';
import { checkEntitlement } from '@lanyard/core/rules/entitlements';
import { sayLeaveType } from '@lanyard/core/rules/leave';
import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useGoBack, type ScreenProps } from '@/app/navigation/screens';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { LeaveBalanceCard } from '@/components/leave/LeaveBalanceCard';
import { NotListed } from '@/components/leave/NotListed';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useAnswer, useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';

const typedEntitlement = z.object({ entitledDays: typedDays });

/** For one person, or without a `userId` for everyone. */
export function SetEntitlementScreen({ route: { params } }: ScreenProps<'SetEntitlement'>): ReactElement {
  const source = useAnswer('listEntitlements', { query: { ...params, limit: 1 } }, { stored: false });
  const balance = source.data?.items[0];
  if (!balance) return <NotListed source={source} />;
  return <EntitlementForm of={balance} person={params.userId ? balance : undefined} />;
}

interface Props {
  of: Pick<PersonBalance, 'leaveTypeId' | 'name' | 'year'>;
  person?: PersonBalance;
}

function EntitlementForm({ of: { leaveTypeId, name, year }, person }: Props): ReactElement {
  const goBack = useGoBack();
  const save = useWrite('setEntitlements');
  const form = useCheckedForm(
    typedEntitlement,
    { entitledDays: String(person?.grantedDays ?? '') },
    ({ entitledDays }) => (person ? checkEntitlement(entitledDays, person.displayName, person) : null),
  );
  const submit = useSubmit(form, async ({ entitledDays }) => {
    await save({ body: { leaveTypeId, year, entitledDays, userIds: person && [person.userId] } });
    showToast(`${sayCount(entitledDays, 'day')} set for ${person?.displayName ?? 'everyone'}`);
    goBack();
  });
  return (
    <FormPage form={form} submit={submit} label="Save">
      <Section title={person?.displayName ?? 'Everyone'}>
        {person ? (
          person.entitledDays > 0 && <LeaveBalanceCard balance={person} />
        ) : (
          <Notice
            tone="pending"
            message="This replaces the days of every active person, including days set individually."
          />
        )}
      </Section>
      <FormSection title={`${sayLeaveType(name)} in ${year}`}>
        <TextField
          control={form.control}
          name="entitledDays"
          label="Days"
          icon="calendar-outline"
          inputMode="decimal"
          hint="Whole or half days. Days carried over come on top"
          onSubmitEditing={() => submit.run()}
        />
      </FormSection>
    </FormPage>
  );
}
