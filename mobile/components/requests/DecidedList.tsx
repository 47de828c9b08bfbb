import { dayOf } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import type { ReactElement, ReactNode } from 'react';
import { ListPage } from '@/components/common/ListPage';
import { useDecided, type InboxFilter } from '@/hooks/approvals';
import { RequestLine } from './RequestLine';

export function DecidedList({ filter, top }: { filter: InboxFilter; top: ReactNode }): ReactElement {
  return (
    <ListPage
      source={useDecided(filter)}
      keyOf={({ targetId }) => targetId}
      row={(row) => <RequestLine row={row} lastLine={`Decided ${sayDay(dayOf(row.decidedAt))}`} />}
      top={top}
      empty={{
        icon: 'file-tray-outline',
        title: filter === 'all' ? 'Nothing decided yet' : 'Nothing of this kind decided',
        hint: 'What you decide is kept here, the latest first.',
      }}
    />
  );
}
