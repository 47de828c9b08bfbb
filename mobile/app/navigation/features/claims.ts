import { KIND_LOOKS } from '@/components/requests/kinds';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Claims: undefined;
    NewClaim: undefined;
    ClaimDraft: { id: string };
  }
}

export const claims: Feature = {
  screens: {
    Claims: { path: 'claims', title: 'Claims' },
    NewClaim: { path: 'claims/new', title: 'New claim' },
    ClaimDraft: { path: 'claims/:id', title: 'Draft claim' },
  },
  tiles: [{ section: 'My work', label: 'Claims', screen: 'Claims', emblem: KIND_LOOKS.claim.emblem }],
};
