import { siteFields, type SiteFields } from '@lanyard/core/api/sites';
import { IMPORT_COLUMNS } from '@lanyard/core/rules/imports';
import { z } from 'zod';
import { planSites, type StoredSite } from '../../sites/plan';
import { saveSites } from '../../sites/save';
import { decimal, whole, yesOrNo } from '../cells';
import { paired, verdictOn, type Importer, type Verdict } from '../importer';

const { name, lat, lng, radiusM, everyone, active } = IMPORT_COLUMNS.sites;
const { shape } = siteFields;

const without = (unit: RegExp): z.ZodString => z.string().overwrite((text) => text.replace(unit, ''));
const degrees = without(/ ?°$/).pipe(decimal('1.3521 or -0.1276'));
const metres = without(/ ?(m|metres|meters)$/i).pipe(whole('200'));

export const sites: Importer<Required<SiteFields>> = {
  columns: {
    name: { ...name, rather: ['Site name'], also: ['Site', 'Project name', 'Project'], cell: shape.name },
    lat: { ...lat, also: ['Lat'], cell: degrees.pipe(shape.lat) },
    lng: { ...lng, also: ['Lng', 'Lon', 'Long'], cell: degrees.pipe(shape.lng) },
    radiusM: {
      ...radiusM,
      also: ['Radius m', 'Radius metres', 'Radius meters', 'Radius in metres'],
      cell: metres.pipe(shape.radiusM),
    },
    everyone: { ...everyone, also: ['For everyone', 'All staff'], cell: yesOrNo },
    active: { ...active, cell: yesOrNo },
  },
  needs: [['name'], ['lat', 'lng', 'radiusM', 'everyone', 'active']],

  async plan(call, lines) {
    const plan = await planSites(
      call,
      lines.map(({ fields }) => fields),
    );
    return {
      verdicts: paired(lines, plan).map(([line, planned]) => ({
        ...verdictOn(line, planned),
        ...(!planned.before && { remarks: describe(planned.after) }),
        subject: planned.after.name,
      })),
      save: () => saveSites(call, plan),
    };
  },
};

function describe(site: StoredSite): Verdict['remarks'] {
  return [
    { column: 'Position', message: `${site.lat}, ${site.lng}` },
    { column: radiusM.heading, message: `${site.radiusM} m` },
    { column: 'For', message: site.everyone ? 'Everyone' : 'Assigned people' },
    ...(site.active ? [] : [{ column: 'Status', message: 'Closed' }]),
  ];
}
