import type { RequestDetail } from '@lanyard/core/api/requests';
import type { TargetType } from '@lanyard/core/rules/kinds';
import type { ComponentType } from 'react';
import { ClaimActions } from '@/components/claims/ClaimActions';
import type { Emblem } from '@/components/common/Well';

/** The app's half of a kind's description. */
interface KindLook {
  emblem: Emblem;
  /** Heads its photos. */
  photosAre?: string;
  /** What its owner can do on the detail screen, besides taking it back. */
  OwnerActions?: ComponentType<{ request: RequestDetail }>;
}

export const KIND_LOOKS: Record<TargetType, KindLook> = {
  claim: { emblem: { icon: 'receipt', hue: 'accent' }, photosAre: 'Receipts', OwnerActions: ClaimActions },
  leave: { emblem: { icon: 'calendar', hue: 'teal' } },
  overtime: { emblem: { icon: 'timer', hue: 'violet' } },
  medical: { emblem: { icon: 'medkit', hue: 'rose' }, photosAre: 'Documents' },
  correction: { emblem: { icon: 'build', hue: 'blue' } },
  withdrawal: { emblem: { icon: 'wallet', hue: 'green' } },
};
