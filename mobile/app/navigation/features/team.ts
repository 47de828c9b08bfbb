import { MANAGERS } from '@lanyard/core/api/team';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Team: { view?: 'today' | 'calendar' | 'review' } | undefined;
    TeamMember: { id: string };
  }
}

export const team: Feature = {
  screens: {
    Team: { path: 'team', title: 'My team', roles: MANAGERS },
    TeamMember: { path: 'team/:id', title: 'Attendance', roles: MANAGERS },
  },
  tiles: [
    {
      section: 'Team',
      label: 'My team',
      screen: 'Team',
      emblem: { icon: 'people', hue: 'blue' },
      count: ({ toReview }) => toReview,
    },
  ],
};
