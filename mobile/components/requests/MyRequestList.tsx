import type { TargetType } from '@lanyard/core/rules/kinds';
import { STATUS_NAMES, type Status } from '@lanyard/core/rules/statuses';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { ButtonProps } from '@/components/common/Button';
import type { EmptyProps } from '@/components/common/EmptyState';
import { ListPage } from '@/components/common/ListPage';
import { useMyRequests } from '@/hooks/requests';
import { RequestLine } from './RequestLine';
import { StatusTabs } from './StatusTabs';

const STATUSES: Status[] = ['pending', 'approved', 'rejected'];

interface Props {
  /** Left out, requests of every kind are listed. */
  targetType?: TargetType;
  header?: ReactNode;
  /** Keeps `header` and the tabs in view while the rows scroll. */
  isHeaderFixed?: boolean;
  empty: EmptyProps;
  create?: ButtonProps;
  initialRowCount?: number;
}

/** A screen of my own requests, with tabs by status. */
export function MyRequestList({
  targetType,
  header,
  isHeaderFixed,
  empty,
  ...listProps
}: Props): ReactElement {
  const [status, setStatus] = useState<Status>();
  const headerWithTabs = (
    <>
      {header}
      <StatusTabs statuses={STATUSES} value={status} onChange={setStatus} />
    </>
  );
  return (
    <ListPage
      {...listProps}
      source={useMyRequests({ targetType, status })}
      keyOf={({ targetId }) => targetId}
      row={(row) => <RequestLine row={row} />}
      {...(isHeaderFixed ? { top: headerWithTabs } : { header: headerWithTabs })}
      empty={status ? { ...empty, title: `Nothing ${STATUS_NAMES[status].toLowerCase()}` } : empty}
    />
  );
}
