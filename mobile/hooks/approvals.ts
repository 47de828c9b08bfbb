import type { DecidedRow, InboxRow } from '@lanyard/core/api/requests';
import type { TargetType } from '@lanyard/core/rules/kinds';
import { api } from '@/services/api';
import { usePages, type Paged } from './server';

/** The part of the inbox that an approver is working through. */
export type InboxFilter = TargetType | 'all';

const typeIn = (filter: InboxFilter): TargetType | undefined => (filter === 'all' ? undefined : filter);

export function useInbox(filter: InboxFilter): Paged<InboxRow> {
  return usePages('listApprovals', { query: { targetType: typeIn(filter) } });
}

export function useDecided(filter: InboxFilter): Paged<DecidedRow> {
  return usePages('listDecided', { query: { targetType: typeIn(filter) } });
}

export async function nextToDecide(filter: InboxFilter): Promise<InboxRow | undefined> {
  const inbox = await api('listApprovals', { query: { targetType: typeIn(filter), limit: 1 } }).catch(
    () => undefined,
  );
  return inbox?.items[0];
}
