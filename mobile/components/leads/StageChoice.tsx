import type { Lead } from '@lanyard/core/api/leads';
import type { Stage } from '@lanyard/core/rules/leads';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Chips } from '@/components/common/Chips';
import { Stack } from '@/components/common/Layout';
import { Hindrance } from '@/components/common/TaskButton';
import { useMoveLead } from '@/hooks/leads';
import { useTask } from '@/hooks/task';
import { useIsOnline } from '@/stores/connection';
import { STAGE_OPTIONS } from './stages';

/** One tap on a stage moves the lead there. */
export function StageChoice({ lead, onMoved }: { lead: Lead; onMoved?: () => void }): ReactElement {
  const isOnline = useIsOnline();
  const moveTo = useMoveLead(lead);
  const move = useTask((stage: Stage) => moveTo(stage).then(onMoved));
  return (
    <Stack gap={8}>
      <Chips
        label="Stage"
        options={STAGE_OPTIONS}
        value={lead.stage}
        onChange={(stage) => isOnline && move.run(stage)}
      />
      {move.isBusy && <ActivityIndicator aria-label="Moving" />}
      <Hindrance
        task={move}
        whenOffline="You are offline. The stage can be changed once the signal is back."
      />
    </Stack>
  );
}
