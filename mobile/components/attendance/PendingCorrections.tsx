import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import { RequestLine } from '@/components/requests/RequestLine';
import { useMyRequests } from '@/hooks/requests';

const MOST_SHOWN = 3;

export function PendingCorrections(): ReactElement | null {
  const screens = useScreens();
  const { items } = useMyRequests({ targetType: 'correction', status: 'pending' });
  if (items.length === 0) return null;
  return (
    <Section title="Corrections">
      {items.slice(0, MOST_SHOWN).map((row) => (
        <RequestLine key={row.targetId} row={row} />
      ))}
      {items.length > MOST_SHOWN && (
        <Button
          look="link"
          label="See all in Requests"
          onPress={() => screens.popTo('Tabs', { screen: 'Requests' })}
        />
      )}
    </Section>
  );
}
