import type { Client } from './client';

export function addLead(person: Client, fields = {}) {
  return person.call('createLead', {
    body: { company: 'Harbour Cranes', contactName: 'Head Buyer', ...fields },
  });
}

export function addMeeting(person: Client, { id }: { id: string }, fields = {}) {
  return person.call('scheduleMeeting', {
    params: { id },
    body: { title: 'Site walk', startAt: '2027-02-02T10:00:00+08:00', durationMin: 60, ...fields },
  });
}
