import type { ReactElement } from 'react';
import { ShiftRow } from '@/components/attendance/ShiftRow';
import { ListPage } from '@/components/common/ListPage';
import { Notice } from '@/components/common/Notice';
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
          <Notice
            tone="neutral"
            message="Payroll sees these hours as unreviewed until you accept them or approve a correction."
          />
        )
      }
      empty={{
        icon: 'checkmark-done-outline',
        title: 'Nothing to review',
        hint: 'Records that were auto-closed, or made with a simulated location, wait for you here.',
      }}
    />
  );
}
