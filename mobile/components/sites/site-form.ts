import { namedPerson } from '@lanyard/core/api/people';
import { siteFields } from '@lanyard/core/api/sites';
import { readDecimal } from '@lanyard/core/rules/position';
import { z } from 'zod';
import type { Form } from '@/hooks/form';

const typed = z.string().transform(readDecimal);
const { lat, lng, radiusM } = siteFields.shape;

export const typedGeofence = z.object({
  lat: typed.pipe(lat),
  lng: typed.pipe(lng),
  radiusM: typed.pipe(radiusM),
});

export const siteForm = siteFields.extend({ ...typedGeofence.shape, people: z.array(namedPerson) });
export type SiteFormState = Form<z.input<typeof siteForm>, z.output<typeof siteForm>>;
