import { exportFileName, EXPORTS, type ExportKind, type Period } from '@lanyard/core/rules/exports';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Well, type Emblem } from '@/components/common/Well';
import { KIND_LOOKS } from '@/components/requests/kinds';
import { download } from '@/hooks/downloads';
import { FIELDS_WRONG, useSubmit, type Form } from '@/hooks/form';

const LOOKS: Record<ExportKind, { emblem: Emblem; holds: string }> = {
  attendance: { emblem: { icon: 'location', hue: 'blue' }, holds: 'Hours clocked at each site' },
  overtime: { emblem: KIND_LOOKS.overtime.emblem, holds: 'Approved hours' },
  leave: { emblem: KIND_LOOKS.leave.emblem, holds: 'Approved days, paid and unpaid' },
  claims: { emblem: KIND_LOOKS.claim.emblem, holds: 'Claims approved on these days' },
  payouts: { emblem: { icon: 'cash', hue: 'green' }, holds: 'Withdrawals and medical funds paid' },
  wallets: { emblem: KIND_LOOKS.withdrawal.emblem, holds: 'Opening and closing balances' },
};

export function ExportRow({ kind, form }: { kind: ExportKind; form: Form<Period> }): ReactElement {
  const { emblem, holds } = LOOKS[kind];
  const { run, isBusy, refusal } = useSubmit(form, (period) =>
    download('getExport', { params: { kind }, query: period }, exportFileName(kind, period)),
  );
  return (
    <>
      <Row
        aria-label={`Export ${kind}`}
        aria-busy={isBusy}
        leading={<Well {...emblem} />}
        title={EXPORTS[kind].name}
        lines={[holds]}
        trailing={isBusy && <ActivityIndicator size={20} aria-label="Working" />}
        endIcon="download-outline"
        onPress={() => run()}
      />
      {refusal && refusal !== FIELDS_WRONG && <Notice message={refusal.message} />}
    </>
  );
}
