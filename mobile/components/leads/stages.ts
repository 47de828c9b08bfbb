import type { StageTotal } from '@lanyard/core/api/leads';
import { STAGE_NAMES, STAGES, type Stage } from '@lanyard/core/rules/leads';
import type { EmptyProps } from '@/components/common/EmptyState';
import type { Emblem } from '@/components/common/Well';

export const LEADS_EMBLEM: Emblem = { icon: 'briefcase', hue: 'amber' };

export const STAGE_EMBLEMS: Record<Stage, Emblem> = {
  new: { icon: 'sparkles-outline', hue: 'blue' },
  contacted: { icon: 'chatbubbles-outline', hue: 'violet' },
  proposal: { icon: 'document-text-outline', hue: 'amber' },
  won: { icon: 'trophy-outline', hue: 'green' },
  lost: { icon: 'archive-outline', hue: 'slate' },
};

export const STAGE_OPTIONS = STAGES.map((value) => ({
  value,
  label: STAGE_NAMES[value],
  icon: STAGE_EMBLEMS[value].icon,
}));

/** The stage that an address names, or the first. */
export function stageIn(params?: { stage?: string }): Stage {
  return STAGES.find((stage) => stage === params?.stage) ?? 'new';
}

export function firstFilled(totals: StageTotal[]): Stage | undefined {
  return totals.find(({ count }) => count > 0)?.stage;
}

/** What is said when no stage has a lead. */
export function emptyPipeline(q: string): EmptyProps {
  return q
    ? {
        icon: 'search-outline',
        title: 'No leads match',
        hint: 'Try part of a company, name, phone or e-mail.',
      }
    : {
        icon: 'briefcase-outline',
        title: 'No leads yet',
        hint: 'Add a company that you hope to win, and follow it from the first call to the deal.',
      };
}
