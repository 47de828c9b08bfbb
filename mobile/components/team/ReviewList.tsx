import type { ReactElement } from 'react';
import { ShiftRow } from '@/components/attendance/ShiftRow';
import { ListPage } from '@/components/common/ListPage';
import { Text } from '@/components/common/Text';
import { useRecordsToReview } from '@/hooks/team';

export function ReviewList(): ReactElement {
  const records = useRecordsToReview();
  return (
    <ListPage
      source={records}
      keyOf={({ id }) => id}
      row={(record) => <ShiftRow record={record} name={record.displayName} />}
      header={
        records.items.length > 0 && (
          <Text ink="muted">
            Payroll sees these hours as unreviewed until you accept them or approve a correction.
          </Text>
        )
      }
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing to review',
        hint: 'Records that were auto-closed, or made with a mocked position, wait for you here.',
      }}
    />
  );
}
