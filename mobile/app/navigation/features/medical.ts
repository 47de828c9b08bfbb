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
    Medical: { path: 'medical', title: 'Medical funds' },
    NewMedical: { path: 'medical/new', title: 'Request medical funds' },
  },
  tiles: [{ section: 'My work', label: 'Medical', screen: 'Medical', emblem: KIND_LOOKS.medical.emblem }],
};
