import type { AttendanceDetail } from '@lanyard/core/api/corrections';
import { checkAcceptable } from '@lanyard/core/rules/attendance';
import { checkCorrectable } from '@lanyard/core/rules/corrections';
import type { ReactElement } from 'react';
import { useScreens, type ScreenProps } from '@/app/navigation/screens';
import { AcceptButton } from '@/components/attendance/AcceptButton';
import { MissedDayForm } from '@/components/attendance/MissedDayForm';
import { RealEndForm } from '@/components/attendance/RealEndForm';
import { RecordFacts } from '@/components/attendance/RecordFacts';
import { Button } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { useMySites, useRecord } from '@/hooks/attendance';
import { useHome } from '@/hooks/home';
import type { Loadable } from '@/hooks/server';

export function AttendanceRecordScreen({ route }: ScreenProps<'AttendanceRecord'>): ReactElement {
  return <RecordPage source={useRecord(route.params.id)} />;
}

/** The mail's link leads here, also once there is nothing left to put right. It then shows the record. */
export function RealEndScreen({ route }: ScreenProps<'RealEnd'>): ReactElement {
  const source = useRecord(route.params.id);
  const { user } = useHome();
  const record = source.data;
  const isCorrectable = record?.userId === user.id && !checkCorrectable(record);
  return isCorrectable ? <RealEndForm record={record} /> : <RecordPage source={source} />;
}

export function MissedDayScreen(): ReactElement {
  const sites = useMySites();
  return sites.data ? <MissedDayForm sites={sites.data.items} /> : <Page source={sites} />;
}

/** One record, with the next step for its owner or for their manager. */
function RecordPage({ source }: { source: Loadable<AttendanceDetail> }): ReactElement {
  const screens = useScreens();
  const { user } = useHome();

  function nextStep(record: AttendanceDetail): ReactElement | false {
    const id = record.pendingCorrectionId ?? record.correctionId;
    if (id) {
      const open = (): void => screens.navigate('Request', { targetType: 'correction', id });
      return <Button look="plain" label="Open the correction" onPress={open} />;
    }
    if (record.userId !== user.id) return !checkAcceptable(record) && <AcceptButton record={record} />;
    const putRight = (): void => screens.navigate('RealEnd', { id: record.id });
    return !checkCorrectable(record) && <Button label="Put it right" onPress={putRight} />;
  }

  return (
    <Page source={source} footer={source.data && nextStep(source.data)}>
      {source.data && <RecordFacts record={source.data} />}
    </Page>
  );
}
