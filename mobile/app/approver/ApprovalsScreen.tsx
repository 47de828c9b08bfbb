import { KINDS, TARGET_TYPES } from '@lanyard/core/rules/kinds';
import { useState, type ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Chips, type Option } from '@/components/common/Chips';
import { ListPage } from '@/components/common/ListPage';
import { RequestLine } from '@/components/requests/RequestLine';
import { useInbox, type InboxFilter } from '@/hooks/approvals';

const FILTERS: Option<InboxFilter>[] = [
  { value: 'all', label: 'All' },
  ...TARGET_TYPES.map((value) => ({ value, label: KINDS[value].plural })),
];

export function ApprovalsScreen(): ReactElement {
  const screens = useScreens();
  const [inbox, setInbox] = useState<InboxFilter>('all');
  return (
    <ListPage
      source={useInbox(inbox)}
      keyOf={({ targetId }) => targetId}
      row={(row) => (
        <RequestLine
          row={row}
          onPress={() => screens.navigate('Request', { targetType: row.targetType, id: row.targetId, inbox })}
        />
      )}
      top={<Chips oneLine label="Kind" options={FILTERS} value={inbox} onChange={setInbox} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing to decide',
        hint: 'Requests that wait for you show here.',
      }}
    />
  );
}
