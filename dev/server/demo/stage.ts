import { TZDate } from '@date-fns/tz';
import { routes, type RouteName, type Routes } from '@lanyard/core/api';
import { readInput } from '@lanyard/core/api/exchange';
import type { User } from '@lanyard/core/api/home';
import type { Target } from '@lanyard/core/api/requests';
import type { Answered, Sent } from '@lanyard/core/api/route';
import { shiftDay, type ClockTime, type Day } from '@lanyard/core/rules/calendar';
import { handlers } from '@lanyard/server/features/index';
import { beginCall, type Call, type StaffCall } from '@lanyard/server/platform/call';
import type { Upload, UploadCall } from '@lanyard/server/platform/http/handlers';
import { addDays, set } from 'date-fns';
import type { Cast } from './company';

export type Act = <Name extends RouteName>(
  name: Name,
  input: Sent<Routes[Name], Upload>,
) => Promise<Answered<Routes[Name], never>>;

/** History is made by calling the real routes at past times, so it obeys every rule. */
export interface Stage extends Cast {
  call: Call;
  /** The day so many days from today. */
  day(offset: number): Day;
  /** Calls routes as this person, on the day so many days from today. A time yet to come counts as now. */
  as(person: User, offset: number, time?: ClockTime): Act;
}

export function setStage(call: Call, cast: Cast): Stage {
  const now = Date.parse(call.now);
  return {
    ...cast,
    call,
    day: (offset) => shiftDay(call.today, offset),
    as(user, offset, time = '10:00') {
      const [hours, minutes] = time.split(':').map(Number);
      const then = set(addDays(new TZDate(now, call.company.timeZone), offset), { hours, minutes });
      const staffCall: StaffCall = {
        ...beginCall({ ...call, clock: () => Math.min(+then, now) }),
        user,
        fromBrowser: false,
      };
      const uploadCall: UploadCall = { ...staffCall, commit: (work) => work(staffCall) };
      return (name, input) =>
        handlers[name](
          uploadCall as never,
          { ...input, ...readInput(routes[name], input) } as never,
        ) as never;
    },
  };
}

/** The input of a decision on this request. */
export function verdictOn(
  { targetType, id, version }: Target & { version: number },
  comment = '',
): { params: Target; body: { version: number; comment: string } } {
  return { params: { targetType, id }, body: { version, comment } };
}
