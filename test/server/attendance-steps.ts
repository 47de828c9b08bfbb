import type { Client } from './client';
import type { TestCompany } from './company';
import { ON_SITE } from './steps';

/** A site, and short ways to work there. Times are written `2027-02-01 08:00`, in Singapore. */
export async function workSite(company: TestCompany, fields = {}) {
  const siteId = (await company.addSite(fields)).id;
  const at = (time: string) => company.travelTo(`${time.replace(' ', 'T')}+08:00`);

  async function clockIn(person: Client, time: string, fix = {}) {
    await at(time);
    return person.call('clockIn', { body: { ...ON_SITE, siteId, ...fix } });
  }

  return {
    siteId,
    at,
    clockIn,
    async work(person: Client, from: string, to: string, fix = {}) {
      await clockIn(person, from, fix);
      await at(to);
      return person.call('clockOut');
    },
    missedDay: (date: string, startTime: string, endTime: string, more = {}) => ({
      body: { siteId, date, startTime, endTime, reason: 'Phone left at home', ...more },
    }),
  };
}

export function realEnd({ id }: { id: string }, date: string, endTime: string) {
  return { params: { id }, body: { date, endTime, reason: 'Battery ran out' } };
}
