import type { Meeting } from '@lanyard/core/api/leads';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { DateBlock } from '@/components/common/DateBlock';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { useHome } from '@/hooks/home';
import { hasEnded, onPhone, saySpan } from '@/utils/meetings';

export function MeetingRow({ meeting }: { meeting: Meeting }): ReactElement {
  const { id, leadId, title, startAt, location, deviceEventId } = meeting;
  const screens = useScreens();
  const { now } = useHome();
  return (
    <Row
      leading={<DateBlock day={onPhone(startAt).day} />}
      title={title}
      lines={[saySpan(meeting, now), location, deviceEventId && 'Added to your phone’s calendar']}
      trailing={hasEnded(meeting, now) && <Pill tone="neutral" label="Past" />}
      onPress={() => screens.navigate('EditMeeting', { leadId, id })}
    />
  );
}
