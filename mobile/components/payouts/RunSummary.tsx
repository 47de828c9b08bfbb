import type { PaymentRun } from '@lanyard/core/api/payouts';
import { runName } from '@lanyard/core/rules/payouts';
import { sayInstant } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/common/Card';
import { FactRow } from '@/components/common/FactRow';
import { SpacedRow, Split, Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useSayMoney } from '@/hooks/home';
import { useIsWide } from '@/hooks/layout';
import { RunPill } from './RunPill';

export function RunSummary({ run }: { run: PaymentRun }): ReactElement {
  const sayMoney = useSayMoney();
  const Steps = useIsWide() ? Split : Stack;
  const { createdAt, createdByName, exportedAt, exportedByName, paidAt, paidByName, reference } = run;
  return (
    <Card>
      <Stack gap={2}>
        <SpacedRow>
          <Text variant="capitals" ink="muted">
            {runName(run)}
          </Text>
          <RunPill run={run} />
        </SpacedRow>
        <Text variant="hero">{sayMoney(run.total)}</Text>
      </Stack>
      <Divider />
      <Steps gap={12}>
        <FactRow icon="flag-outline" label={`Started by ${createdByName}`} value={sayInstant(createdAt)} />
        {exportedAt !== null && (
          <FactRow
            icon="download-outline"
            label={`Exported by ${exportedByName}`}
            value={sayInstant(exportedAt)}
          />
        )}
        {paidAt !== null && (
          <FactRow icon="checkmark-done" label={`Paid by ${paidByName}`} value={sayInstant(paidAt)} />
        )}
        {reference !== null && <FactRow icon="barcode-outline" label="Reference" value={reference} />}
      </Steps>
    </Card>
  );
}
