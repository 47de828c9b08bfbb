import { STATUS_NAMES, type Status } from '@lanyard/core/rules/statuses';
import type { ReactElement } from 'react';
import { Tabs } from '@/components/common/Tabs';

interface Props<Shown extends Status> {
  statuses: readonly Shown[];
  /** Undefined is the tab of all. */
  value: Shown | undefined;
  onChange: (status: Shown | undefined) => void;
}

export function StatusTabs<Shown extends Status>({ statuses, ...tabs }: Props<Shown>): ReactElement {
  const options = statuses.map((value) => ({ value, label: STATUS_NAMES[value] }));
  return <Tabs label="Status" options={[{ value: undefined, label: 'All' }, ...options]} {...tabs} />;
}
