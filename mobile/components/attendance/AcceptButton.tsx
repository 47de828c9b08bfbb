import type { Attendance } from '@lanyard/core/api/attendance';
import { sayDuration } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { useGoBack } from '@/app/navigation/screens';
import { TaskButton } from '@/components/common/TaskButton';
import { useWrite } from '@/hooks/server';
import { useHasSettled } from '@/hooks/settled';
import { useTask } from '@/hooks/task';
import { showToast } from '@/stores/toast';

export function AcceptButton({ record: { id, minutes } }: { record: Attendance }): ReactElement {
  const hours = sayDuration(minutes ?? 0);
  const goBack = useGoBack();
  const write = useWrite('acceptAttendance');
  const accept = useTask(async () => {
    await write({ params: { id } });
    showToast(`Accepted: ${hours}`);
    goBack();
  });
  return (
    <TaskButton
      task={accept}
      label={`Accept ${hours}`}
      icon="checkmark"
      ignoresPresses={!useHasSettled(id)}
    />
  );
}
