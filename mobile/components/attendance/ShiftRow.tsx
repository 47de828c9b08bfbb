import type { Attendance } from '@lanyard/core/api/attendance';
import { isUnreviewed, sayShift } from '@lanyard/core/rules/attendance';
import { dayOf, timeOf } from '@lanyard/core/rules/calendar';
import { checkCorrectable } from '@lanyard/core/rules/corrections';
import { sayDuration } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { DateBlock } from '@/components/common/DateBlock';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useSession } from '@/stores/session';
import { Marks } from './Marks';

/** One record. In a list of several people's it is led by `name`. */
export function ShiftRow({ record, name }: { record: Attendance; name?: string }): ReactElement {
  const { id, siteName, clockInAt, clockOutAt, minutes, pendingCorrectionId, correctionId, reviewedAt } =
    record;
  const screens = useScreens();
  const isMine = useSession(({ userId }) => userId === record.userId);
  const isToPutRight = isMine && isUnreviewed(record) && !checkCorrectable(record);
  return (
    <Row
      leading={<DateBlock day={dayOf(clockInAt)} />}
      title={name ?? siteName}
      lines={[
        name && siteName,
        clockOutAt ? sayShift(clockInAt, clockOutAt) : `Since ${timeOf(clockInAt)}`,
        pendingCorrectionId && 'Correction pending',
        reviewedAt && !correctionId && 'Accepted on review',
      ]}
      figure={minutes === null ? undefined : sayDuration(minutes)}
      trailing={
        isToPutRight ? (
          <Text variant="strong" ink="accent">
            Put it right
          </Text>
        ) : (
          !clockOutAt && <Pill tone="good" icon="radio-button-on" label="Open" />
        )
      }
      onPress={() => screens.navigate(isToPutRight ? 'RealEnd' : 'AttendanceRecord', { id })}
    >
      <Marks record={record} isMine={isMine} />
    </Row>
  );
}
