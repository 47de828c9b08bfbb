import type { MedicalAllowance } from '@lanyard/core/api/medical';
import { checkCapIsSet } from '@lanyard/core/rules/medical';
import { toCents, toMoney, type Cents } from '@lanyard/core/rules/money';
import { sayAmount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Notice } from '@/components/common/Notice';
import { Usage, type Part } from '@/components/common/Usage';
import { KIND_LOOKS } from '@/components/requests/kinds';
import { useSayMoney } from '@/hooks/home';

function partOf(label: string, size: Cents): Part {
  return { label, size, value: sayAmount(toMoney(size)) };
}

export function AllowanceCard({ allowance }: { allowance: MedicalAllowance }): ReactElement {
  const sayMoney = useSayMoney();
  const { year, cap, used, pending, remaining } = allowance;
  const unset = checkCapIsSet(allowance);
  return (
    <Card>
      <Figure large label={`Remaining in ${year}`} value={sayMoney(remaining)} />
      {unset ? (
        <Notice tone="pending" message={unset.message} />
      ) : (
        <Usage
          hue={KIND_LOOKS.medical.emblem.hue}
          used={partOf('Used', toCents(used) - toCents(pending))}
          pending={partOf('Pending', toCents(pending))}
          whole={partOf('Cap', toCents(cap))}
        />
      )}
    </Card>
  );
}
