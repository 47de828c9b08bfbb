import { typesDecidedBy } from '@lanyard/core/rules/inbox';
import { KINDS } from '@lanyard/core/rules/kinds';
import { useState, type ReactElement } from 'react';
import { Chips, type Option } from '@/components/common/Chips';
import { Tabs } from '@/components/common/Tabs';
import { DecidedList } from '@/components/requests/DecidedList';
import { WaitingList } from '@/components/requests/WaitingList';
import type { InboxFilter } from '@/hooks/approvals';
import { useHome } from '@/hooks/home';

export function ApprovalsScreen(): ReactElement {
  const { user, toDecide } = useHome();
  const [showsDecided, setShowsDecided] = useState(false);
  const [filter, setFilter] = useState<InboxFilter>('all');

  const tabs = [
    { value: false, label: toDecide > 0 ? `Waiting (${toDecide})` : 'Waiting' },
    { value: true, label: 'Decided' },
  ];
  const kinds = typesDecidedBy(user).map((value) => ({ value, label: KINDS[value].plural }));
  const filters: Option<InboxFilter>[] = [{ value: 'all', label: 'All' }, ...kinds];
  const top = (
    <>
      <Tabs label="Approvals" options={tabs} value={showsDecided} onChange={setShowsDecided} />
      {kinds.length > 1 && (
        <Chips oneLine label="Kind" options={filters} value={filter} onChange={setFilter} />
      )}
    </>
  );
  return showsDecided ? <DecidedList filter={filter} top={top} /> : <WaitingList filter={filter} top={top} />;
}
