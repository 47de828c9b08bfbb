import { NEED_WORDS, NEEDS } from '@lanyard/core/rules/people';
import { useState, type ReactElement } from 'react';
import { useScreens, type ScreenProps } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import type { EmptyProps } from '@/components/common/EmptyState';
import { Stack } from '@/components/common/Layout';
import { ListPage } from '@/components/common/ListPage';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { Tabs } from '@/components/common/Tabs';
import { SearchBox } from '@/components/form/SearchBox';
import { ImportRow } from '@/components/leave/ImportRow';
import { LeaverForm } from '@/components/people/LeaverForm';
import { AccessNotice, PersonAccess } from '@/components/people/PersonAccess';
import { PersonFacts } from '@/components/people/PersonFacts';
import { PersonForm } from '@/components/people/PersonForm';
import { PersonRow } from '@/components/people/PersonRow';
import { UNSTORED, usePeople, usePerson } from '@/hooks/administration';
import { useLeaveTypes, useThisYear } from '@/hooks/leave';
import { useAnswer } from '@/hooks/server';

const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'deactivated', label: 'Deactivated' },
] as const;

const NO_MATCH: EmptyProps = {
  icon: 'search-outline',
  title: 'Nobody found',
  hint: 'Try part of a name, an e-mail address, a phone or an employee number.',
};
const NO_LEAVERS: EmptyProps = {
  icon: 'people-outline',
  title: 'Nobody is deactivated',
  hint: 'People who leave are kept here, with their records.',
};

export function PeopleScreen(): ReactElement {
  const screens = useScreens();
  const [q, setQ] = useState('');
  const [status, setStatus] = useState<'active' | 'deactivated'>('active');
  return (
    <ListPage
      width="full"
      source={usePeople({ q, status })}
      keyOf={({ id }) => id}
      row={(person) => (
        <PersonRow person={person} onPress={() => screens.navigate('Person', { id: person.id })} />
      )}
      top={
        <>
          <SearchBox label="Search people" onSearch={setQ} />
          <Tabs label="Status" options={STATUSES} value={status} onChange={setStatus} />
        </>
      }
      empty={q || status === 'active' ? NO_MATCH : NO_LEAVERS}
      create={
        status === 'active'
          ? { label: 'New person', onPress: () => screens.navigate('NewPerson') }
          : undefined
      }
    />
  );
}

/** Lists the active people who lack `need`. Each row opens the form that sets it for that person. */
export function PeopleWithoutScreen({ route }: ScreenProps<'PeopleWithout'>): ReactElement {
  const screens = useScreens();
  const need = NEEDS.find((known) => known === route.params.need) ?? 'phone';
  const { thing, without } = NEED_WORDS[need];
  const people = usePeople({ without: need, status: 'active' });
  const leaveTypes = useLeaveTypes();
  const year = String(useThisYear());
  const leaveTypeId = leaveTypes.items[0]?.id;
  if (!leaveTypeId) return <Page source={leaveTypes} />;

  const isEntitlement = need === 'entitlement';
  const openForm = (userId: string): void =>
    isEntitlement
      ? screens.navigate('SetEntitlement', { year, leaveTypeId, userId })
      : screens.navigate('EditPerson', { id: userId });
  return (
    <ListPage
      width="full"
      source={people}
      keyOf={({ id }) => id}
      row={(person) => <PersonRow person={person} onPress={() => openForm(person.id)} />}
      header={
        people.items.length > 0 && (
          <Stack gap={8}>
            <Notice tone="pending" message={`These people are without ${thing}. ${without}.`} />
            <ImportRow
              kind={isEntitlement ? 'entitlements' : 'people'}
              hint="Fill this in for many people at once"
            />
          </Stack>
        )
      }
      empty={{
        icon: 'checkmark-done-outline',
        title: `Everyone has ${thing}`,
        hint: 'Nothing is left to do here.',
      }}
    />
  );
}

export function PersonScreen({ route: { params } }: ScreenProps<'Person'>): ReactElement {
  const screens = useScreens();
  const person = usePerson(params.id);
  if (!person.data) return <Page source={person} />;
  return (
    <Page
      source={person}
      footer={
        <Button label="Edit" icon="create-outline" onPress={() => screens.navigate('EditPerson', params)} />
      }
    >
      <AccessNotice person={person.data} />
      <PersonFacts person={person.data} />
      <PersonAccess person={person.data} />
    </Page>
  );
}

export function NewPersonScreen(): ReactElement {
  return <PersonForm />;
}

export function EditPersonScreen({ route }: ScreenProps<'EditPerson'>): ReactElement {
  const person = usePerson(route.params.id);
  return person.data ? <PersonForm person={person.data} /> : <Page source={person} />;
}

export function LeaverScreen({ route: { params } }: ScreenProps<'Leaver'>): ReactElement {
  const person = usePerson(params.id);
  const looseEnds = useAnswer('getLooseEnds', { params }, UNSTORED);
  if (!person.data) return <Page source={person} />;
  return looseEnds.data ? (
    <LeaverForm person={person.data} looseEnds={looseEnds.data} />
  ) : (
    <Page source={looseEnds} />
  );
}
