import type { Stage } from './stage';

/** A few weeks of the audit log, and a stand-in for the administrator's own team. */
export async function admin({ people, as, day }: Stage): Promise<void> {
  await as(
    people.admin,
    -26,
    '09:15',
  )('updatePolicy', {
    body: { supportNote: 'Write to support@example.com, or call extension 100 on weekdays from 08:00.' },
  });

  const quay = await as(
    people.admin,
    -24,
    '14:05',
  )('createSite', {
    body: { name: 'South Quay', lat: 1.2644, lng: 103.8223, radiusM: 150, userIds: [people.welder.id] },
  });
  await as(people.admin, -17, '08:40')('updateSite', { params: quay, body: { radiusM: 250 } });
  await as(people.admin, -6, '17:20')('updateSite', { params: quay, body: { active: false } });

  await as(
    people.admin,
    -40,
    '11:30',
  )('updateUser', { params: people.electrician, body: { phone: '+1 201 555 0142' } });
  await as(
    people.admin,
    -1,
    '16:10',
  )('nameActingManager', {
    body: { managerId: people.admin.id, actingId: people.payroll.id, startDate: day(7), endDate: day(11) },
  });
}
