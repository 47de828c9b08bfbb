import type { z } from 'zod';
import { claimKind } from './claim';
import type { Kind } from './kind';
import { withdrawalKind } from './withdrawal';

export const KINDS = {
  claim: claimKind,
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
