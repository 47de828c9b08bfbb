import type { Site } from '@lanyard/core/api/attendance';
import { likeliestSite, measure, nearestFirst, sayDistanceTo, type Fix } from '@lanyard/core/rules/geofence';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Stack } from '@/components/common/Layout';
import { Notice } from '@/components/common/Notice';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { usePalette } from '@/theme';

const SHOWN_AT_FIRST = 3;

interface Props {
  sites: Site[];
  fix?: Fix;
  chosen?: Site;
  onChoose: (siteId: string) => void;
}

/** My sites, nearest first. Until one is chosen, the one that I am at is marked. */
export function SiteChoice({ sites, fix, chosen, onChoose }: Props): ReactElement {
  const { accent } = usePalette();
  const [showsAll, setShowsAll] = useState(false);
  if (sites.length === 0)
    return <Notice tone="pending" message="You are not assigned to a site yet. Ask your administrator." />;

  const marked = chosen ?? (fix && likeliestSite(sites, fix));
  const shown = (fix ? nearestFirst(sites, fix) : sites).slice(0, showsAll ? undefined : SHOWN_AT_FIRST);
  return (
    <>
      <Stack role="radiogroup" aria-label="Site">
        {shown.map((site) => {
          const measured = fix && measure(site, fix);
          const isMarked = site.id === marked?.id;
          return (
            <Row
              key={site.id}
              role="radio"
              aria-checked={isMarked}
              highlighted={isMarked}
              leading={
                <Icon
                  name={isMarked ? 'radio-button-on' : 'radio-button-off'}
                  size={24}
                  color={isMarked ? accent : undefined}
                />
              }
              title={site.name}
              lines={[measured && `${sayDistanceTo(measured)} away`]}
              trailing={measured?.inRange && <Pill tone="good" icon="checkmark-circle" label="In range" />}
              onPress={() => onChoose(site.id)}
            />
          );
        })}
      </Stack>
      {shown.length < sites.length && (
        <Button look="link" label={`Show all ${sites.length} sites`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}
