import type { Stage as LeadStage } from '@lanyard/core/rules/leads';
import type { Stage } from './stage';

type DemoMeeting = [offset: number, time: string, title: string, location: string];
type DemoLead = [
  company: string,
  contactName: string,
  stage: LeadStage,
  estValue: string,
  notes: string,
  ...meetings: DemoMeeting[],
];

const PIPELINE: DemoLead[] = [
  ['Orchard Row Flats', 'Managing Agent', 'lost', '27000', 'Chose a cheaper bid. Ask again next year.'],
  ['Northgate School', 'Bursar', 'won', '64000', 'Covered walkway. Work starts in the holidays.'],
  [
    'Harbour Cold Stores',
    'Facilities Manager',
    'proposal',
    '182500',
    'Two new loading bays. They want the work done at night, one bay at a time.',
    [-6, '09:30', 'Site walk', 'Pier 4, gate B'],
    [1, '10:00', 'Go through the quote', 'Their head office'],
  ],
  ['Lakeside Clinic', 'Practice Manager', 'proposal', '38000', 'Quote sent for the ramp and the entrance.'],
  [
    'Quay Street Hotel',
    'Chief Engineer',
    'contacted',
    '95000',
    'The roof leaks over the ballroom.',
    [4, '14:30', 'Roof survey', 'Hotel lobby'],
  ],
  ['Eastside Bakery', 'Owner', 'new', '', 'Asked about a second shop.'],
  [
    'Summit Logistics',
    'Head of Property',
    'new',
    '240000',
    'Met at the trade fair. A mezzanine for the depot.',
  ],
  [
    'Greenfield Nursery',
    'Head Grower',
    'new',
    '12800',
    'Drainage for the new glasshouse.',
    [2, '16:00', 'First call', 'By phone'],
  ],
];

export async function leads({ as, day, call, people }: Stage): Promise<void> {
  const zone = call.now.slice(-'+00:00'.length);
  for (const [index, [company, contactName, stage, estValue, notes, ...meetings]] of PIPELINE.entries()) {
    const act = as(people.staff, 2 * (index - PIPELINE.length));
    const phone = `+1 201 555 01${20 + index}`;
    const email = `${company.split(' ')[0]?.toLowerCase()}@example.com`;
    const { id } = await act('createLead', {
      body: { company, contactName, phone, email, stage, estValue, notes },
    });
    for (const [offset, time, title, location] of meetings) {
      await act('scheduleMeeting', {
        params: { id },
        body: { title, location, startAt: `${day(offset)}T${time}:00${zone}`, durationMin: 60 },
      });
    }
  }
}
