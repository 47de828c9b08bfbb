import { namedPerson, personFields, type PersonWithSites } from '@lanyard/core/api/people';
import { ROLE_NAMES, withRoles } from '@lanyard/core/rules/people';
import { refuse } from '@lanyard/core/rules/refusal';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useGoBack } from '@/app/navigation/screens';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { SitesField } from '@/components/sites/SitesField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';
import { editsTo } from '@/utils/edits';
import { PersonField } from './PersonField';

const ROLE_HINTS = [
  ['approver', 'Decides their team’s requests. Every manager is one'],
  ['finance', 'Pays withdrawals and medical funds'],
  ['admin', 'Changes people, sites and policy'],
] as const;

const KEEPS_APPROVER = refuse('has_team', 'Give their team to someone else first', 'approver');

const personForm = personFields.omit({ roles: true, managerId: true, siteIds: true, active: true }).extend({
  manager: namedPerson.nullable(),
  sites: z.array(z.object({ id: z.string(), name: z.string() })),
  approver: z.boolean(),
  finance: z.boolean(),
  admin: z.boolean(),
});

function valuesOf(person: Partial<PersonWithSites> = {}): z.input<typeof personForm> {
  const { displayName = '', email = '', roles = [], sites = [], managerId, managerName } = person;
  return {
    displayName,
    email,
    sites,
    phone: person.phone ?? '',
    employeeNo: person.employeeNo ?? '',
    bankLast4: person.bankLast4 ?? '',
    manager: managerId ? { id: managerId, displayName: managerName ?? '' } : null,
    approver: roles.includes('approver'),
    finance: roles.includes('finance'),
    admin: roles.includes('admin'),
  };
}

/** Edits the person, or without one adds a person. */
export function PersonForm({ person }: { person?: PersonWithSites }): ReactElement {
  const goBack = useGoBack();
  const create = useWrite('createUser');
  const update = useWrite('updateUser');
  const [opened] = useState(person);
  const form = useCheckedForm(personForm, valuesOf(person), ({ approver }) =>
    person?.hasTeam && !approver ? KEEPS_APPROVER : null,
  );
  const submit = useSubmit(form, async (values) => {
    const body = personFields.parse({
      ...values,
      roles: withRoles(ROLE_HINTS.map(([role]) => role).filter((role) => values[role])),
      managerId: values.manager?.id ?? null,
      siteIds: values.sites.map(({ id }) => id).sort(),
    });
    await (opened ? update({ params: { id: opened.id }, body: editsTo(opened, body) }) : create({ body }));
    showToast(`${body.displayName} ${opened ? 'saved' : 'added'}`);
    goBack();
  });

  const { control } = form;
  return (
    <FormPage form={form} submit={submit} label={person ? 'Save' : 'Add person'}>
      <FormSection title="Sign-in">
        <TextField
          control={control}
          name="displayName"
          label="Name"
          icon="person-outline"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="email"
          label="Work e-mail"
          hint="The sign-in name of their Microsoft work account"
          icon="mail-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="phone"
          label="Mobile phone"
          hint={
            person?.phone
              ? 'A new number signs them out everywhere'
              : 'With its country code. Sign-in codes go here'
          }
          icon="call-outline"
          inputMode="tel"
        />
      </FormSection>
      <FormSection title="Work">
        <PersonField control={control} name="manager" label="Manager" exceptId={person?.id} />
        <SitesField control={control} name="sites" label="Sites" hint="Besides those that are for everyone" />
        <TextField
          control={control}
          name="employeeNo"
          label="Employee number (optional)"
          icon="id-card-outline"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="bankLast4"
          label="Bank account, last 4 digits"
          hint="Needed before they can withdraw"
          icon="card-outline"
          inputMode="numeric"
        />
      </FormSection>
      <FormSection title="Roles">
        {ROLE_HINTS.map(([role, hint]) => (
          <SwitchField key={role} control={control} name={role} label={ROLE_NAMES[role]} hint={hint} />
        ))}
      </FormSection>
    </FormPage>
  );
}
