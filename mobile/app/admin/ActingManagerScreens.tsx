import { actingTerm, namedPerson, type ActingManager } from '@lanyard/core/api/people';
import { checkActingTerm } from '@lanyard/core/rules/people';
import { sayRange } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { useGoBack, useScreens } from '@/app/navigation/screens';
import { DateBlock } from '@/components/common/DateBlock';
import { Confirm } from '@/components/common/Dialog';
import { IconButton } from '@/components/common/IconButton';
import { ListPage } from '@/components/common/ListPage';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { FormPage } from '@/components/form/FormPage';
import { FormSection } from '@/components/form/FormSection';
import { MomentField } from '@/components/form/MomentField';
import { PersonField } from '@/components/people/PersonField';
import { useCheckedForm, useSubmit } from '@/hooks/form';
import { useToday } from '@/hooks/home';
import { usePages, useWrite } from '@/hooks/server';
import { showToast } from '@/stores/toast';

export function ActingManagersScreen(): ReactElement {
  const screens = useScreens();
  return (
    <ListPage
      width="full"
      source={usePages('listActingManagers', {})}
      keyOf={({ id }) => id}
      row={(term) => <TermRow term={term} />}
      empty={{
        icon: 'swap-horizontal-outline',
        title: 'No acting managers',
        hint: 'Name someone to decide a team’s requests while its manager is away.',
      }}
      create={{ label: 'New acting manager', onPress: () => screens.navigate('NewActingManager') }}
    />
  );
}

function TermRow({
  term: { id, actingName, managerName, startDate, endDate },
}: {
  term: ActingManager;
}): ReactElement {
  const end = useWrite('endActingManager');
  const hasBegun = startDate <= useToday();
  const [isEnding, setEnding] = useState(false);
  return (
    <>
      <Row
        leading={<DateBlock day={startDate} />}
        title={actingName}
        columns={{ 'Acting for': managerName, Dates: sayRange(startDate, endDate) }}
        narrowLines={[`For ${managerName}`, sayRange(startDate, endDate)]}
        action={
          <IconButton
            icon="close-circle-outline"
            label={`End for ${actingName}`}
            onPress={() => setEnding(true)}
          />
        }
        trailing={
          hasBegun ? <Pill tone="good" label="Acting now" /> : <Pill tone="neutral" label="Upcoming" />
        }
      />
      {isEnding && (
        <Confirm
          title={`End this for ${actingName}?`}
          message={`The team’s requests will go to ${managerName}.`}
          confirm="End now"
          danger
          onConfirm={() => end({ params: { id } }).then(() => showToast(`${managerName} has the team back`))}
          onClose={() => setEnding(false)}
        />
      )}
    </>
  );
}

const chosenId = namedPerson
  .nullable()
  .pipe(namedPerson)
  .transform(({ id }) => id);
const termForm = actingTerm.extend({ managerId: chosenId, actingId: chosenId });

export function NewActingManagerScreen(): ReactElement {
  const goBack = useGoBack();
  const today = useToday();
  const name = useWrite('nameActingManager');
  const form = useCheckedForm(
    termForm,
    { managerId: null, actingId: null, startDate: today, endDate: '' },
    (term) => checkActingTerm(term, today),
  );
  const submit = useSubmit(form, async (body) => {
    const { actingName } = await name({ body });
    showToast(`${actingName} named`);
    goBack();
  });

  const { control } = form;
  return (
    <FormPage form={form} submit={submit} label="Name acting manager">
      <FormSection title="Who">
        <PersonField control={control} name="managerId" label="Manager who is away" leaversToo />
        <PersonField
          control={control}
          name="actingId"
          label="Acting manager"
          hint="They gain the approver role"
        />
      </FormSection>
      <FormSection title="When">
        <MomentField control={control} name="startDate" label="First day" mode="date" earliest={today} />
        <MomentField control={control} name="endDate" label="Last day" mode="date" earliest={today} />
      </FormSection>
      <Notice
        tone="neutral"
        message="On these days they decide the team’s requests in the manager’s place, but never their own. Both of them and the team are told by e-mail."
      />
    </FormPage>
  );
}
