import type { RequestDetail, RequestRow, Target, Verdict } from '@lanyard/core/api/requests';
import { kindOf, type AnyRequest, type TargetType } from '@lanyard/core/rules/kinds';
import { matchesStatusFilter, type Decision, type Status } from '@lanyard/core/rules/statuses';
import { applyCachedFallback, useAnswer, usePages, useWrite, type Loadable, type Paged } from './server';

export function useMyRequests({
  targetType,
  status,
}: {
  targetType?: TargetType;
  status?: Status;
}): Paged<RequestRow> {
  const rows = usePages('listRequests', { query: { targetType, status } });
  const cachedRows = usePages('listRequests', { query: { targetType } }, { enabled: false });
  return applyCachedFallback(rows, cachedRows, (row) => matchesStatusFilter(row.status, status));
}

export function useRequest({ targetType, id }: Target): Loadable<RequestDetail> {
  return useAnswer('getRequest', { params: { targetType, id } }, { stored: !kindOf({ targetType }).conceal });
}

export function useDecide({
  targetType,
  id,
}: Target): (decision: Decision, verdict: Verdict) => Promise<AnyRequest> {
  const writes = {
    approve: useWrite('approveRequest'),
    reject: useWrite('rejectRequest'),
    pay: useWrite('payRequest'),
  };
  return (decision, { version, comment }) =>
    writes[decision]({ params: { targetType, id }, body: { version, comment: comment ?? '' } });
}

export function useTakeBack({ targetType, id }: Target): () => Promise<AnyRequest> {
  const write = useWrite('takeBackRequest');
  return () => write({ params: { targetType, id } });
}
