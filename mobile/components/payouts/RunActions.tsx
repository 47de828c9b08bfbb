import type { RunDetail } from '@lanyard/core/api/payouts';
import { checkPayRun, runFileName } from '@lanyard/core/rules/payouts';
import { sayInstant } from '@lanyard/core/rules/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Confirm } from '@/components/common/Dialog';
import { Split, Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Hindrance } from '@/components/common/TaskButton';
import { PayDialog } from '@/components/requests/PayDialog';
import { download } from '@/hooks/downloads';
import { useHome, useSayMoney } from '@/hooks/home';
import { useWrite } from '@/hooks/server';
import { useTask } from '@/hooks/task';
import { useIsOnline } from '@/stores/connection';
import { showToast } from '@/stores/toast';

/** An open run's two steps. The one that is next is in the accent. */
export function RunActions({ run }: { run: RunDetail }): ReactElement {
  const sayMoney = useSayMoney();
  const isOnline = useIsOnline();
  const payRun = useWrite('payPaymentRun');
  const [isRepeating, setIsRepeating] = useState(false);
  // The run as it stood when the dialog opened, so that a change meanwhile is refused and not paid unseen.
  const [paying, setPaying] = useState<RunDetail | null>(null);

  const { id, exportedAt, exportedByName } = run;
  const notMine = checkPayRun(run, useHome().user.id, run.version);
  const saveFile = (): Promise<void> => download('exportPaymentRun', { params: { id } }, runFileName(run));
  const exporting = useTask(() => (exportedAt ? setIsRepeating(true) : saveFile()));

  async function pay(version: number, reference: string): Promise<void> {
    const { total } = await payRun({ params: { id }, body: { version, reference } });
    showToast(`Marked paid: ${sayMoney(total)}`);
  }

  return (
    <Stack gap={8}>
      {notMine && <Notice tone="neutral" message={notMine.message} />}
      <Hindrance task={exporting} />
      <Split gap={8}>
        <Button
          label={exportedAt ? 'Export again' : 'Export'}
          icon="download-outline"
          look={exportedAt ? 'plain' : 'main'}
          busy={exporting.isBusy}
          disabled={!isOnline}
          onPress={exporting.run}
        />
        <Button
          label="Mark paid"
          icon="checkmark-done"
          look={exportedAt ? 'main' : 'plain'}
          disabled={!isOnline || !!notMine}
          onPress={() => setPaying(run)}
        />
      </Split>
      {isRepeating && exportedAt !== null && (
        <Confirm
          title="Export this run again?"
          message={`${exportedByName} exported it on ${sayInstant(exportedAt)}. Make sure that the bank gets it only once.`}
          confirm="Export"
          onConfirm={saveFile}
          onClose={() => setIsRepeating(false)}
        />
      )}
      {paying && (
        <PayDialog
          figure={sayMoney(paying.total)}
          payee="everyone in this run"
          onPay={(reference) => pay(paying.version, reference)}
          onClose={() => setPaying(null)}
        />
      )}
    </Stack>
  );
}
