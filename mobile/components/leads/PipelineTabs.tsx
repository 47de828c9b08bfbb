import type { StageTotal } from '@lanyard/core/api/leads';
import { sayRoughly, STAGE_NAMES, type Stage } from '@lanyard/core/rules/leads';
import { useState, type ReactElement } from 'react';
import type { ButtonProps } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import type { EmptyProps } from '@/components/common/EmptyState';
import { ListPage } from '@/components/common/ListPage';
import { Tabs } from '@/components/common/Tabs';
import { SearchBox } from '@/components/form/SearchBox';
import { useStage } from '@/hooks/leads';
import { LeadCard } from './LeadCard';
import { emptyPipeline, firstFilled, STAGE_EMBLEMS, STAGE_OPTIONS } from './stages';
import { StageSummary } from './StageSummary';

interface Props {
  stage: Stage;
  onStage: (stage: Stage) => void;
  create: ButtonProps;
}

/** The pipeline on a phone: one stage at a time. */
export function PipelineTabs({ stage, onStage, create }: Props): ReactElement {
  const [q, setQ] = useState('');
  const leads = useStage(stage, q);
  const options = STAGE_OPTIONS.map((option) => {
    const own = leads.totals.find((total) => total.stage === option.value);
    if (!own) return { ...option, note: '–' };
    return { ...option, note: own.count > 0 ? `${own.count} · ${sayRoughly(own.total)}` : '0' };
  });
  return (
    <ListPage
      source={leads}
      keyOf={({ id }) => id}
      row={(lead) => <LeadCard lead={lead} />}
      top={
        <>
          <SearchBox label="Search leads" onSearch={setQ} />
          <Tabs label="Stage" options={options} value={stage} onChange={onStage} />
        </>
      }
      header={
        !q &&
        leads.items.length > 0 && (
          <Card>
            <StageSummary large stage={stage} totals={leads.totals} />
          </Card>
        )
      }
      empty={emptyStage({ stage, onStage }, q, leads.totals)}
      create={create}
      initialRowCount={4}
    />
  );
}

function emptyStage({ stage, onStage }: Omit<Props, 'create'>, q: string, totals: StageTotal[]): EmptyProps {
  const other = firstFilled(totals);
  if (!other) return emptyPipeline(q);
  const { icon } = STAGE_EMBLEMS[stage];
  const name = STAGE_NAMES[stage];
  if (!q)
    return { icon, title: `No leads under ${name}`, hint: 'Move one here from another stage, or add one.' };
  return {
    icon,
    title: `No match under ${name}`,
    hint: 'Another stage has what you are looking for.',
    action: { label: `Look under ${STAGE_NAMES[other]}`, onPress: () => onStage(other) },
  };
}
