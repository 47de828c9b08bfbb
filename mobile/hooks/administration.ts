import type { AuditEntry, AuditQuery } from '@lanyard/core/api/audit';
import type { PeopleQuery, Person, PersonWithSites } from '@lanyard/core/api/people';
import type { CompanySite } from '@lanyard/core/api/sites';
import { useAnswer, usePages, type Loadable, type Paged } from './server';

/** Colleagues' details stay off the device's storage, and no form opens on an old copy. */
export const UNSTORED = { stored: false };
const SEARCHED = { ...UNSTORED, keepLast: true };

export function usePeople(query: Partial<PeopleQuery>): Paged<Person> {
  return usePages('listUsers', { query }, SEARCHED);
}

export function usePerson(id: string): Loadable<PersonWithSites> {
  return useAnswer('getUser', { params: { id } }, UNSTORED);
}

export function useCompanySites(q: string): Paged<CompanySite> {
  return usePages('listSites', { query: { q } }, { keepLast: true, stored: !q });
}

export function useAuditLog(query: Partial<AuditQuery>): Paged<AuditEntry> {
  return usePages('listAudit', { query }, SEARCHED);
}
