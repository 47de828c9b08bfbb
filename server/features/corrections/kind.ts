import type { StoredKind } from '../requests/kind';

export const storedCorrection: StoredKind<'correction'> = {
  ownFields: (db, id) =>
    db
      .selectFrom('corrections')
      .innerJoin('sites', 'sites.id', 'siteId')
      .select(['attendanceId', 'siteId', 'name as siteName', 'startAt', 'endAt', 'reason'])
      .where('corrections.id', '=', id),
};
