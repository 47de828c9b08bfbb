import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/screens';
import { Frame } from '@/components/common/Frame';
import { Tabs } from '@/components/common/Tabs';
import { LeaverList } from '@/components/payouts/LeaverList';
import { RunList } from '@/components/payouts/RunList';
import { WaitingList } from '@/components/payouts/WaitingList';

const TABS = [
  { value: 'waiting', label: 'To pay', List: WaitingList },
  { value: 'runs', label: 'Payment runs', List: RunList },
  { value: 'leavers', label: 'Leavers', List: LeaverList },
] as const;

export function PayoutsScreen({ route: { params }, navigation }: ScreenProps<'Payouts'>): ReactElement {
  const { value, List } = TABS.find((tab) => tab.value === params?.tab) ?? TABS[0];
  return (
    <Frame
      width="full"
      top={
        <Tabs
          label="Payouts"
          options={TABS}
          value={value}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
    >
      <List />
    </Frame>
  );
}
