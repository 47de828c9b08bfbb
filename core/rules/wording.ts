import { dayOf, timeOf, toDate, type Day, type Instant } from './calendar';
import type { Money } from './money';

// How figures are written on every screen and in every mail. A list words hundreds of them, on an engine
// whose Intl is partial, so these work on the text itself.

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function grouped(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(\.|$))/g, ',');
}

/** 1,234.50 */
export function sayAmount(amount: Money): string {
  return grouped(amount);
}

/** SGD 1,234.50 */
export function sayMoney(amount: Money, currency: string): string {
  return `${currency} ${sayAmount(amount)}`;
}

export function dayParts(day: Day): { date: string; month: string; year: string } {
  return {
    date: String(Number(day.slice(8, 10))),
    month: MONTHS[Number(day.slice(5, 7)) - 1] ?? '',
    year: day.slice(0, 4),
  };
}

/** 8 Feb 2027 */
export function sayDay(day: Day): string {
  const { date, month, year } = dayParts(day);
  return `${date} ${month} ${year}`;
}

/** Monday */
export function sayWeekday(day: Day): string {
  return WEEKDAYS[toDate(day).getDay()] ?? '';
}

/** 8 – 12 Feb 2027, saying a shared month or year once. */
export function sayRange(first: Day, last: Day): string {
  if (first === last) return sayDay(first);
  const from = dayParts(first);
  const to = dayParts(last);
  if (from.year !== to.year) return `${sayDay(first)} – ${sayDay(last)}`;
  return `${from.date}${from.month === to.month ? '' : ` ${from.month}`} – ${sayDay(last)}`;
}

/** 8 Feb 2027, 09:10 */
export function sayInstant(instant: Instant): string {
  return `${sayDay(dayOf(instant))}, ${timeOf(instant)}`;
}

/** 1 day, 2.5 days, 3 people */
export function sayCount(count: number, one: string, many = `${one}s`): string {
  return `${grouped(String(count))} ${count === 1 ? one : many}`;
}

/** 8 h 5 min */
export function sayDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = Math.floor(minutes % 60);
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

/** 350 m, or 12.4 km well beyond the widest geofence. */
export function sayDistance(metres: number): string {
  return metres < 10_000 ? `${Math.round(metres)} m` : `${grouped((metres / 1000).toFixed(1))} km`;
}

/** •••• 1234 */
export function sayBank(bankLast4: string): string {
  return `••••\u00A0${bankLast4}`;
}

/** 3.50 hours */
export function sayHours(minutes: number): string {
  return `${grouped((minutes / 60).toFixed(2))} hours`;
}
