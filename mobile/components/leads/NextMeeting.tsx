import type { UpcomingMeeting } from '@lanyard/core/api/leads';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { DateBlock } from '@/components/common/DateBlock';
import { Row } from '@/components/common/Row';
import { useHome } from '@/hooks/home';
import { onPhone, saySpan } from '@/utils/meetings';

export function NextMeeting({ meeting }: { meeting: UpcomingMeeting }): ReactElement {
  const screens = useScreens();
  const { now } = useHome();
  return (
    <Row
      leading={<DateBlock day={onPhone(meeting.startAt).day} />}
      title={meeting.title}
      lines={[`Next meeting · ${meeting.company}`, saySpan(meeting, now)]}
      onPress={() => screens.navigate('Lead', { id: meeting.leadId })}
    />
  );
}
