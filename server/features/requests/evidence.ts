import type { Evidence } from '@lanyard/core/api/requests';
import type { Instant } from '@lanyard/core/rules/calendar';
import { TARGET_TYPES, type AnyRequest } from '@lanyard/core/rules/kinds';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { StaffCall } from '../../platform/call';
import { storedKind } from './kinds';

/** The labels of the warnings on the row of `requests` in scope. Only those of its own kind are run. */
export function warningLabels(now: Expression<Instant>): RawBuilder<string[]> {
  const cases = TARGET_TYPES.map((type) => {
    const marks = storedKind(type).evidence?.warnings.map(({ mark }) => mark(now)) ?? [];
    return sql`when ${sql.lit(type)} then array[${sql.join([...marks, sql`null::text`])}]`;
  });
  return sql`array_remove(case requests.target_type ${sql.join(cases, sql` `)} end, null)`;
}

/** What the company's other records say about a request, with all that needs a look first. */
export async function evidenceOn(call: StaffCall, request: AnyRequest): Promise<Evidence | null> {
  const { evidence } = storedKind(request.targetType);
  if (!evidence) return null;

  const [{ notes, hours = null }, ...warned] = await Promise.all([
    evidence.background(call, request),
    ...evidence.warnings.map(({ findings }) => findings(call, request.id)),
  ]);
  const findings = [...notes, ...warned.flat()].sort((a, b) => Number(b.needsLook) - Number(a.needsLook));
  return { findings, hours };
}
