import type { StageTotal } from '@lanyard/core/api/leads';
import { STAGE_NAMES, type Stage } from '@lanyard/core/rules/leads';
import { sayCount } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { Figure } from '@/components/common/Figure';
import { useSayMoney } from '@/hooks/home';

interface Props {
  stage: Stage;
  totals: StageTotal[];
  large?: boolean;
}

export function StageSummary({ stage, totals, large }: Props): ReactElement {
  const sayMoney = useSayMoney();
  const own = totals.find((total) => total.stage === stage);
  const name = STAGE_NAMES[stage];
  return (
    <Figure
      large={large}
      label={own ? `${name} · ${sayCount(own.count, 'lead')}` : name}
      value={own ? sayMoney(own.total) : '–'}
    />
  );
}
