import type { SiteWithPeople } from '@lanyard/core/api/sites';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useGoBack } from '@/app/navigation/screens';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { PeopleField } from '@/components/people/PersonField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';
import { editsTo } from '@/utils/edits';
import { GeofenceFields } from './GeofenceFields';
import { siteForm, type SiteFormState } from './site-form';

const NEW_SITE = { name: '', lat: '', lng: '', radiusM: 200, active: true, everyone: true, people: [] };

const idsOf = (people: SiteWithPeople['people']): string[] => people.map(({ id }) => id);

/** Edits the site, or without one adds a site. */
export function SiteForm({ site }: { site?: SiteWithPeople }): ReactElement {
  const goBack = useGoBack();
  const create = useWrite('createSite');
  const update = useWrite('updateSite');
  const [opened] = useState(site);
  const { lat, lng, radiusM, ...rest } = site ?? NEW_SITE;
  const form = useCheckedForm(siteForm, {
    ...rest,
    lat: String(lat),
    lng: String(lng),
    radiusM: String(radiusM),
  });
  const submit = useSubmit(form, async ({ people, ...fields }) => {
    const body = { ...fields, userIds: idsOf(people) };
    await (opened
      ? update({
          params: { id: opened.id },
          body: editsTo({ ...opened, userIds: idsOf(opened.people) }, body),
        })
      : create({ body }));
    showToast(`${body.name} ${opened ? 'saved' : 'added'}`);
    goBack();
  });

  return (
    <FormPage form={form} submit={submit} label={site ? 'Save' : 'Add site'}>
      <FormSection title="Site">
        <TextField
          control={form.control}
          name="name"
          label="Name"
          icon="business-outline"
          autoCapitalize="words"
        />
        <SwitchField
          control={form.control}
          name="active"
          label="Active"
          hint="Nobody can clock in at a closed site"
        />
      </FormSection>
      <GeofenceFields form={form} />
      <Audience form={form} />
    </FormPage>
  );
}

function Audience({ form: { control } }: { form: SiteFormState }): ReactElement {
  const everyone = useWatch({ control, name: 'everyone' });
  return (
    <FormSection title="Who works here">
      <SwitchField control={control} name="everyone" label="Everyone" hint="People who join later too" />
      {!everyone && <PeopleField control={control} name="people" label="Assigned people" />}
    </FormSection>
  );
}
