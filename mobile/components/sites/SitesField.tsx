import type { PersonWithSites } from '@lanyard/core/api/people';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DialogField, type Choosing } from '@/components/admin/DialogField';
import { TickDialog } from '@/components/admin/SearchDialog';
import type { FieldProps } from '@/components/form/FieldFrame';
import { useCompanySites } from '@/hooks/administration';
import { sayNames } from '@/utils/names';
import { sayAudience } from './audience';

type NamedSites = PersonWithSites['sites'];

function SitesDialog(choosing: Choosing<NamedSites>): ReactElement {
  const [text, onSearch] = useState('');
  const source = useCompanySites(text);
  const matches = source.items.map((site) => ({
    item: { id: site.id, name: site.name },
    note: site.active ? sayAudience(site) : 'Closed',
  }));
  const search = { things: 'sites', text, onSearch, source, matches };
  return <TickDialog {...choosing} search={search} nameOf={({ name }) => name} />;
}

export function SitesField<Values extends FieldValues, Parsed>(
  field: FieldProps<Values, Parsed>,
): ReactElement {
  return (
    <DialogField
      {...field}
      icon="location-outline"
      placeholder="Choose sites"
      say={(sites: NamedSites) => sayNames(sites.map(({ name }) => name))}
      dialog={(choosing) => <SitesDialog {...choosing} />}
    />
  );
}
