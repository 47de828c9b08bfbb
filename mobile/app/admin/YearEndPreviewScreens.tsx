import type { YearEndChange } from '@lanyard/core/api/leave-admin';
import { sayLeaveType } from '@lanyard/core/rules/leave';
import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useGoBack, type ScreenProps } from '@/app/navigation/screens';
import { ListPage } from '@/components/common/ListPage';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { TaskButton } from '@/components/common/TaskButton';
import { usePages, useWrite, type Paged } from '@/hooks/server';
import { useTask } from '@/hooks/task';
import { showToast } from '@/stores/toast';

export function YearEndCopyScreen({ route: { params } }: ScreenProps<'YearEndCopy'>): ReactElement {
  const year = Number(params.year);
  const copy = useWrite('copyEntitlements');
  return (
    <Preview
      source={usePages('previewEntitlementCopy', { query: params }, { stored: false })}
      about={`These entitlements will be set for ${year + 1}.`}
      whenNone={`There is nothing to copy from ${year} to ${year + 1}.`}
      sayButton={(count) => `Copy ${sayCount(count, 'entitlement')}`}
      sayDone={(count) => `${sayCount(count, 'entitlement')} copied`}
      save={() => copy({ body: { year } })}
    />
  );
}

export function YearEndCarryOverScreen({ route: { params } }: ScreenProps<'YearEndCarryOver'>): ReactElement {
  const year = Number(params.year);
  const capDays = Number(params.capDays);
  const carry = useWrite('carryOverLeave');
  return (
    <Preview
      source={usePages('previewCarryOver', { query: params }, { stored: false })}
      about={`These days will leave ${year} and count in ${year + 1}, at most ${sayCount(capDays, 'day')} each.`}
      whenNone={`Nobody has more days of ${year} to carry over within a cap of ${sayCount(capDays, 'day')}.`}
      sayButton={(count) => `Carry over for ${sayCount(count, 'person', 'people')}`}
      sayDone={(count) => `Days carried over for ${sayCount(count, 'person', 'people')}`}
      save={() => carry({ body: { ...params, capDays } })}
    />
  );
}

interface PreviewProps {
  source: Paged<YearEndChange>;
  about: string;
  whenNone: string;
  sayButton: (count: number) => string;
  sayDone: (count: number) => string;
  save: () => Promise<{ changed: number }>;
}

function Preview({ source, about, whenNone, sayButton, sayDone, save }: PreviewProps): ReactElement {
  const goBack = useGoBack();
  const count = source.items.length;
  const confirm = useTask(async () => {
    showToast(sayDone((await save()).changed));
    goBack();
  });
  return (
    <ListPage
      source={source}
      keyOf={({ userId, leaveTypeId }) => userId + leaveTypeId}
      row={({ displayName, leaveTypeName, was, becomes }) => (
        <Row
          title={displayName}
          lines={[
            sayLeaveType(leaveTypeName),
            was ? `In place of ${sayCount(was, 'day')} carried before` : null,
          ]}
          figure={sayCount(becomes, 'day')}
        />
      )}
      header={count > 0 && <Notice tone="neutral" message={`${about} Nothing is saved yet.`} />}
      empty={{ icon: 'checkmark-done-outline', title: 'Nothing to change', hint: whenNone }}
      footer={count > 0 && <TaskButton task={confirm} label={sayButton(count)} />}
    />
  );
}
