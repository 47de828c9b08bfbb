import type {
  Lead,
  LeadFields,
  Pipeline,
  SimilarLead,
  SimilarQuery,
  StageTotal,
} from '@lanyard/core/api/leads';
import { STAGE_NAMES, type Stage } from '@lanyard/core/rules/leads';
import { NOT_FOUND } from '@lanyard/core/rules/refusal';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient } from '@/services/cache';
import { showToast } from '@/stores/toast';
import { refusalOf } from '@/utils/refusals';
import { applyCachedFallback, useAnswer, usePages, useWrite, type Loadable, type Paged } from './server';

/** The leads of one stage. Every stage's figures stay while another stage or search loads. */
export function useStage(stage: Stage, q: string): Paged<Lead, Pipeline> & { totals: StageTotal[] } {
  const stageLeads = usePages(
    'listLeads',
    { query: { stage, q: q || undefined } },
    { keepLast: true, stored: !q },
  );
  // Loaded so that every stage has its latest leads offline.
  const allLeads = usePages('listLeads', { query: {} });
  const leads = q ? stageLeads : applyCachedFallback(stageLeads, allLeads, (lead) => lead.stage === stage);
  const totals = leads.data?.stages ?? [];
  const isOfLastStage = leads.loadedAt === 0 && leads.items[0]?.stage !== stage;
  return isOfLastStage ? { ...leads, data: undefined, items: [], totals } : { ...leads, totals };
}

function listedLead(id: string): Lead | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Pipeline>>({ queryKey: ['listLeads'], type: 'active' })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .find((lead) => lead.id === id);
}

/** Its row in the pipeline stands in until it has loaded, so a lead can be rung with no data signal. */
export function useLead(id: string): Loadable<Lead> {
  const lead = useAnswer('getLead', { params: { id } });
  return lead.data || lead.refusal?.code === NOT_FOUND.code ? lead : { ...lead, data: listedLead(id) };
}

function remember(lead: Lead): Lead {
  queryClient.setQueryData(['getLead', { params: { id: lead.id } }], lead);
  return lead;
}

/** An edit sends only what it changed, so it undoes nothing that was changed elsewhere meanwhile. */
export function useSaveLead(lead?: Lead): (fields: LeadFields) => Promise<Lead> {
  const [opened] = useState(lead);
  const create = useWrite('createLead');
  const edit = useWrite('editLead');
  return (fields) => {
    if (!opened) return create({ body: fields }).then(remember);
    const changes = Object.entries(fields).filter(
      ([name, value]) => value !== opened[name as keyof LeadFields],
    );
    return edit({ params: { id: opened.id }, body: Object.fromEntries(changes) }).then(remember);
  };
}

export function useMoveLead({ id, stage: from }: Lead): (to: Stage) => Promise<void> {
  const edit = useWrite('editLead');
  const move = (stage: Stage): Promise<Lead> => edit({ params: { id }, body: { stage } }).then(remember);
  const undo = (): void => void move(from).catch((error) => showToast(refusalOf(error).message));
  return async (to) => {
    if (to === from) return;
    await move(to);
    showToast(`Moved to ${STAGE_NAMES[to]}`, { label: 'Undo', onPress: undo });
  };
}

const TYPING_PAUSE_MS = 500;

export function useSimilarLeads({ company, phone, email, exceptId }: SimilarQuery): SimilarLead[] {
  const [query, setQuery] = useState<SimilarQuery>({});
  useEffect(() => {
    const timer = setTimeout(() => setQuery({ company, phone, email, exceptId }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [company, phone, email, exceptId]);

  const enabled = Boolean(query.company || query.phone || query.email);
  const { data } = useAnswer('listSimilarLeads', { query }, { enabled, stored: false, keepLast: true });
  return enabled && data ? data.items : [];
}
