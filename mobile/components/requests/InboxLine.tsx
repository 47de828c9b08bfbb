import type { InboxRow } from '@lanyard/core/api/requests';
import type { Day } from '@lanyard/core/rules/calendar';
import { sayWait } from '@lanyard/core/rules/inbox';
import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { TickRow } from '@/components/common/TickRow';
import { WarningLine } from '@/components/common/WarningLine';
import { Well } from '@/components/common/Well';
import { KIND_LOOKS } from './kinds';

interface Props {
  row: InboxRow;
  today: Day;
  /** Given, the row is a checkbox. */
  ticked?: boolean;
  onPress: () => void;
}

/** A request that waits for me: whose, for what, for how long, and what needs a look. */
export function InboxLine({ row, today, ticked, onPress }: Props): ReactElement {
  const content = {
    title: row.requesterName,
    lines: [row.title, row.when, row.note],
    figure: row.figure,
    trailing: (
      <Text variant="caption" ink="muted">
        {sayWait(row.submittedAt, today)}
      </Text>
    ),
    children: row.warnings.map((warning) => <WarningLine key={warning} text={warning} />),
  };
  return ticked === undefined ? (
    <Row {...content} leading={<Well {...KIND_LOOKS[row.targetType].emblem} />} onPress={onPress} />
  ) : (
    <TickRow {...content} ticked={ticked} onChange={onPress} />
  );
}
