import type { Fact } from '@lanyard/core/api/request-base';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { FactRow } from '@/components/common/FactRow';
import type { IconName } from '@/components/common/Icon';
import type { Hue } from '@/theme/palette';

export const TOPIC_ICONS: Record<Fact['topic'], IconName> = {
  money: 'cash-outline',
  type: 'pricetag-outline',
  date: 'calendar-outline',
  time: 'time-outline',
  count: 'hourglass-outline',
  note: 'document-text-outline',
  place: 'location-outline',
  person: 'person-outline',
  bank: 'card-outline',
};

export function Facts({ facts, hue }: { facts: Fact[]; hue?: Hue }): ReactElement {
  return (
    <Card>
      {facts.map(({ topic, label, value }) => (
        <FactRow key={label} icon={TOPIC_ICONS[topic]} hue={hue} label={label} value={value} />
      ))}
    </Card>
  );
}
