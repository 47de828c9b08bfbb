import type { z } from 'zod';
import { claimKind } from './claim';
import { correctionKind } from './correction';
import type { Kind } from './kind';
import { leaveKind } from './leave';
import { medicalKind } from './medical';
import { overtimeKind } from './overtime';
import { withdrawalKind } from './withdrawal';

export const KINDS = {
  claim: claimKind,
  leave: leaveKind,
  overtime: overtimeKind,
  medical: medicalKind,
  correction: correctionKind,
  withdrawal: withdrawalKind,
};

export type TargetType = keyof typeof KINDS;
export type RequestOf<Type extends TargetType> = z.output<(typeof KINDS)[Type]['schema']>;
export type AnyRequest = RequestOf<TargetType>;

export const TARGET_TYPES = Object.keys(KINDS) as [TargetType, ...TargetType[]];

export function kindOf({ targetType }: { targetType: TargetType }): Kind<AnyRequest> {
  return KINDS[targetType];
}

export function typesWhere(test: (kind: Kind<AnyRequest>) => boolean | undefined): TargetType[] {
  return TARGET_TYPES.filter((targetType) => test(kindOf({ targetType })));
}
