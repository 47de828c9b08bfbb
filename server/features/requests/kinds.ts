import type { TargetType } from '@lanyard/core/rules/kinds';
import { storedClaim } from '../claims/kind';
import { storedCorrection } from '../corrections/kind';
import { storedLeave } from '../leave/kind';
import { storedMedical } from '../medical/kind';
import { storedOvertime } from '../overtime/kind';
import { storedWithdrawal } from '../wallet/kind';
import type { StoredKind } from './kind';

const STORED_KINDS: { [Type in TargetType]: StoredKind<Type> } = {
  claim: storedClaim,
  leave: storedLeave,
  overtime: storedOvertime,
  medical: storedMedical,
  correction: storedCorrection,
  withdrawal: storedWithdrawal,
};

export function storedKind<Type extends TargetType>(targetType: Type): StoredKind<Type> {
  return STORED_KINDS[targetType];
}
