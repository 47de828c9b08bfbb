import { RADIUS_M } from '@lanyard/core/rules/geofence';
import { sayDegrees, splitPosition } from '@lanyard/core/rules/position';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/common/Button';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { LocationLine } from '@/components/map/LocationLine';
import { Place } from '@/components/map/Place';
import { useWhereabouts } from '@/hooks/location';
import type { Located } from '@/services/location';
import { typedGeofence, type SiteFormState } from './site-form';

interface Props {
  form: SiteFormState;
}

function setPosition(form: SiteFormState, position: { lat: string; lng: string } | null): void {
  if (!position) return;
  for (const half of ['lat', 'lng'] as const)
    form.setValue(half, position[half], { shouldDirty: true, shouldValidate: true });
}

export function GeofenceFields({ form }: Props): ReactElement {
  return (
    <FormSection title="Clock-in area">
      <DegreesField
        form={form}
        name="lat"
        label="Latitude"
        hint="Or paste both from a map, such as 1.3, 103.8"
      />
      <DegreesField form={form} name="lng" label="Longitude" />
      <MyPosition form={form} />
      <TextField
        control={form.control}
        name="radiusM"
        label="Radius in metres"
        hint={`From ${RADIUS_M.least} to ${RADIUS_M.most}. Staff can clock in inside the circle`}
        icon="radio-outline"
        inputMode="numeric"
      />
      <Preview form={form} />
    </FormSection>
  );
}

function DegreesField({
  form,
  ...field
}: Props & { name: 'lat' | 'lng'; label: string; hint?: string }): ReactElement {
  const text = useWatch({ control: form.control, name: field.name });
  // Only a paste is split: "1.3, 1" may be on its way to "1.3, 103.8".
  const isKeystroke = (next: string): boolean => next.slice(0, -1) === text || text.slice(0, -1) === next;
  return (
    <TextField
      {...field}
      control={form.control}
      icon="navigate-outline"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      onChangeText={(next) => !isKeystroke(next) && setPosition(form, splitPosition(next))}
    />
  );
}

function MyPosition({ form }: Props): ReactElement {
  const whereabouts = useWhereabouts({ enabled: false });
  const [isAsked, setAsked] = useState(false);
  async function locate(): Promise<Located> {
    setAsked(true);
    const located = await whereabouts.locate();
    if (located.fix)
      setPosition(form, { lat: sayDegrees(located.fix.lat), lng: sayDegrees(located.fix.lng) });
    return located;
  }
  return isAsked ? (
    <LocationLine whereabouts={{ ...whereabouts, locate }} purpose="to place this site where you are" />
  ) : (
    <Button look="plain" icon="locate-outline" label="Use where I am" onPress={locate} />
  );
}

function Preview({ form: { control } }: Props): ReactElement | null {
  const [lat, lng, radiusM] = useWatch({ control, name: ['lat', 'lng', 'radiusM'] });
  return <Place site={typedGeofence.safeParse({ lat, lng, radiusM }).data} />;
}
