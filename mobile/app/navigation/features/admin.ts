import { ADMIN } from '@lanyard/core/api/route';
import type { Need } from '@lanyard/core/rules/people';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Checklist: undefined;
    StrandedRequests: undefined;
    PeopleWithout: { need: Need };
    People: undefined;
    NewPerson: undefined;
    Person: { id: string };
    EditPerson: { id: string };
    Leaver: { id: string };
    ActingManagers: undefined;
    NewActingManager: undefined;
    Sites: undefined;
    NewSite: undefined;
    EditSite: { id: string };
    Policy: undefined;
    AuditLog: { subjectId?: string } | undefined;
  }
}

const roles = ADMIN;

export const admin: Feature = {
  screens: {
    Checklist: { path: 'admin/checklist', title: 'Set-up checklist', roles },
    StrandedRequests: { path: 'admin/checklist/requests', title: 'Without an approver', roles },
    PeopleWithout: { path: 'admin/checklist/without/:need', title: 'Still to set up', roles },
    People: { path: 'admin/people', title: 'People', roles },
    NewPerson: { path: 'admin/people/new', title: 'New person', roles },
    Person: { path: 'admin/people/:id', title: 'Person', roles },
    EditPerson: { path: 'admin/people/:id/edit', title: 'Edit person', roles },
    Leaver: { path: 'admin/people/:id/leaving', title: 'Leaver', roles },
    ActingManagers: { path: 'admin/acting', title: 'Acting managers', roles },
    NewActingManager: { path: 'admin/acting/new', title: 'New acting manager', roles },
    Sites: { path: 'admin/sites', title: 'Sites', roles },
    NewSite: { path: 'admin/sites/new', title: 'New site', roles },
    EditSite: { path: 'admin/sites/:id', title: 'Edit site', roles },
    Policy: { path: 'admin/policy', title: 'Limits and support', roles },
    AuditLog: { path: 'admin/audit', title: 'Audit log', roles },
  },
  tiles: [
    {
      section: 'Company',
      label: 'Admin settings',
      screen: 'AdminSettings',
      emblem: { icon: 'settings', hue: 'slate' },
    },
  ],
  settings: [
    {
      group: 'Getting started',
      label: 'Set-up checklist',
      hint: 'What is missing or failing',
      screen: 'Checklist',
      emblem: { icon: 'checkbox', hue: 'amber' },
    },
    {
      group: 'People and places',
      label: 'People',
      hint: 'Roles, managers, phones and leavers',
      screen: 'People',
      emblem: { icon: 'people', hue: 'blue' },
    },
    {
      group: 'People and places',
      label: 'Acting managers',
      hint: 'Who decides while a manager is away',
      screen: 'ActingManagers',
      emblem: { icon: 'swap-horizontal', hue: 'violet' },
    },
    {
      group: 'People and places',
      label: 'Sites',
      hint: 'Where staff can clock in',
      screen: 'Sites',
      emblem: { icon: 'location', hue: 'green' },
    },
    {
      group: 'Policy',
      label: 'Limits and support',
      hint: 'Money limits and the IT-support note',
      screen: 'Policy',
      emblem: { icon: 'options', hue: 'accent' },
    },
    {
      group: 'Records',
      label: 'Audit log',
      hint: 'Who changed or exported what',
      screen: 'AuditLog',
      emblem: { icon: 'document-text', hue: 'slate' },
    },
  ],
};
