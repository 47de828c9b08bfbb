import type { NamedPerson } from '@lanyard/core/api/people';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DialogField, type Choosing } from '@/components/admin/DialogField';
import { SearchDialog, TickDialog, type Search } from '@/components/admin/SearchDialog';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Split } from '@/components/common/Layout';
import { Row } from '@/components/common/Row';
import type { FieldProps } from '@/components/form/FieldFrame';
import { usePeople } from '@/hooks/administration';
import { sayNames } from '@/utils/names';

interface Among {
  exceptId?: string;
  leaversToo?: boolean;
}

const nameOf = (person: NamedPerson | null): string => person?.displayName ?? '';

function usePeopleSearch({ exceptId, leaversToo }: Among): Search<NamedPerson> {
  const [text, onSearch] = useState('');
  const source = usePeople({ q: text, status: leaversToo ? undefined : 'active' });
  const matches = source.items
    .filter(({ id }) => id !== exceptId)
    .map(({ id, displayName, email, active }) => ({
      item: { id, displayName },
      note: active ? email : `${email} · Deactivated`,
    }));
  return { things: 'people', text, onSearch, source, matches };
}

function PersonDialog({
  value,
  onChange,
  among,
  ...dialog
}: Choosing<NamedPerson | null> & { among: Among }): ReactElement {
  function choose(person: NamedPerson | null): void {
    onChange(person);
    dialog.onClose();
  }
  return (
    <SearchDialog
      {...dialog}
      search={usePeopleSearch(among)}
      row={({ item, note }) => (
        <Row
          key={item.id}
          role="button"
          leading={<Avatar name={item.displayName} size={40} />}
          title={item.displayName}
          lines={[note]}
          highlighted={item.id === value?.id}
          onPress={() => choose(item)}
        />
      )}
      footer={
        <Split gap={8}>
          <Button look="plain" label="Cancel" onPress={dialog.onClose} />
          {value && <Button look="plain" label="Clear" onPress={() => choose(null)} />}
        </Split>
      }
    />
  );
}

/** One person, or null. */
export function PersonField<Values extends FieldValues, Parsed>({
  exceptId,
  leaversToo,
  ...field
}: FieldProps<Values, Parsed> & Among): ReactElement {
  return (
    <DialogField
      {...field}
      icon="person-outline"
      placeholder="Choose a person"
      say={nameOf}
      dialog={(choosing) => <PersonDialog {...choosing} among={{ exceptId, leaversToo }} />}
    />
  );
}

function PeopleDialog(choosing: Choosing<NamedPerson[]>): ReactElement {
  return <TickDialog {...choosing} search={usePeopleSearch({})} nameOf={nameOf} />;
}

export function PeopleField<Values extends FieldValues, Parsed>(
  field: FieldProps<Values, Parsed>,
): ReactElement {
  return (
    <DialogField
      {...field}
      icon="people-outline"
      placeholder="Choose people"
      say={(people: NamedPerson[]) => sayNames(people.map(nameOf))}
      dialog={(choosing) => <PeopleDialog {...choosing} />}
    />
  );
}
