import type { StoredKind } from '../requests/kind';

export const storedMedical: StoredKind<'medical'> = {
  ownFields: (db, id) =>
    db.selectFrom('medicalRequests').select(['relation', 'description']).where('id', '=', id),
};
