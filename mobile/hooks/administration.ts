import type { AuditEntry, AuditQuery } from '@lanyard/core/api/audit';
import type { PeopleQuery, Person, PersonWithSites } from '@lanyard/core/api/people';
import type { CompanySite } from '@lanyard/core/api/sites';
import { MEMORY_ONLY, useAnswer, usePages, type Loadable, type Paged } from './server';

/** Colleagues' details stay off the device's storage, and no form opens on an old copy. */
export const UNSTORED = { stored: false };

export function usePeople(query: Partial<PeopleQuery>): Paged<Person> {
  return usePages('listUsers', { query }, { stored: false, retained: !query.q, keepLast: true });
}

export function usePerson(id: string): Loadable<PersonWithSites> {
  return useAnswer('getUser', { params: { id } }, UNSTORED);
}

export function useCompanySites(q: string): Paged<CompanySite> {
  return usePages('listSites', { query: { q } }, { keepLast: true, stored: !q });
}

export function useAuditLog(query: Partial<AuditQuery>): Paged<AuditEntry> {
  return usePages('listAudit', { query }, { ...MEMORY_ONLY, keepLast: true });
}
