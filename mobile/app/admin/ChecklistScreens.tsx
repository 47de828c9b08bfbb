import type { StrandedRequest } from '@lanyard/core/api/checklist';
import { dayOf } from '@lanyard/core/rules/calendar';
import { kindOf } from '@lanyard/core/rules/kinds';
import { sayDay } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { CheckProgress, DoneChecks, OpenCheck } from '@/components/admin/CheckParts';
import { checksOf } from '@/components/admin/checks';
import { ListPage } from '@/components/common/ListPage';
import { Page } from '@/components/common/Page';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import { KIND_LOOKS } from '@/components/requests/kinds';
import { MEMORY_ONLY, useAnswer, usePages } from '@/hooks/server';

export function ChecklistScreen(): ReactElement {
  const checklist = useAnswer('getChecklist', {});
  const checks = checklist.data ? checksOf(checklist.data) : [];
  const open = checks.filter(({ isDone }) => !isDone);
  const done = checks.filter(({ isDone }) => isDone);
  return (
    <Page source={checklist}>
      <CheckProgress done={done.length} total={checks.length} />
      {open.length > 0 && (
        <Section title="To do">
          {open.map((check) => (
            <OpenCheck key={check.icon} check={check} />
          ))}
        </Section>
      )}
      {done.length > 0 && (
        <Section title="In order">
          <DoneChecks checks={done} />
        </Section>
      )}
    </Page>
  );
}

export function StrandedRequestsScreen(): ReactElement {
  return (
    <ListPage
      width="full"
      source={usePages('listStrandedRequests', {}, MEMORY_ONLY)}
      keyOf={({ targetId }) => targetId}
      row={(request) => <StrandedRow request={request} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Every request has an approver',
        hint: 'Those that nobody can decide show here.',
      }}
    />
  );
}

function StrandedRow({ request }: { request: StrandedRequest }): ReactElement {
  const screens = useScreens();
  const { name, decider } = kindOf(request);
  const needsFinance = decider === 'finance';
  return (
    <Row
      leading={<Well {...KIND_LOOKS[request.targetType].emblem} />}
      title={request.requesterName}
      lines={[`${name} · waiting since ${sayDay(dayOf(request.submittedAt))}`]}
      onPress={() =>
        needsFinance ? screens.navigate('People') : screens.navigate('EditPerson', { id: request.userId })
      }
    >
      <Text variant="strong" ink="accent">
        {needsFinance ? 'Give someone else the finance role' : 'Give them a manager'}
      </Text>
    </Row>
  );
}
