import type { MedicalAsked, MedicalRequest } from '@lanyard/core/api/medical';
import { checkMedical } from '@lanyard/core/rules/medical';
import { enforce } from '@lanyard/core/rules/refusal';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { fileRequest } from '../requests/actions';
import { insertMedical, myAllowance } from './queries';

export async function requestMedical(
  call: StaffCall,
  { amount, relation, description, photoIds }: MedicalAsked,
): Promise<MedicalRequest> {
  await lockPerson(call.db, call.user.id);
  enforce(checkMedical({ amount, photoCount: photoIds.length }, await myAllowance(call)));

  return fileRequest(call, { targetType: 'medical', amount, photoIds }, (id) =>
    insertMedical(call.db, { id, relation, description }),
  );
}
