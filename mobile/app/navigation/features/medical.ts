import { MedicalScreen, NewMedicalScreen } from '@/app/staff/MedicalScreens';
import { KIND_LOOKS } from '@/components/requests/kinds';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Medical: undefined;
    NewMedical: undefined;
  }
}

export const medical: Feature = {
  screens: {
    Medical: { path: 'medical', title: 'Medical funds', component: MedicalScreen },
    NewMedical: { path: 'medical/new', title: 'Request medical funds', component: NewMedicalScreen },
  },
  tiles: [{ section: 'My work', label: 'Medical', screen: 'Medical', emblem: KIND_LOOKS.medical.emblem }],
};
