import type { RequestRow } from '@lanyard/core/api/requests';
import type { ReactElement, ReactNode } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { Row } from '@/components/common/Row';
import { Well } from '@/components/common/Well';
import { useSession } from '@/stores/session';
import { KIND_LOOKS } from './kinds';
import { StatusPill } from './StatusPill';

interface Props {
  row: RequestRow;
  lastLine?: string;
  /** Left out, a tap opens the request. */
  onPress?: () => void;
  children?: ReactNode;
}

/** The row of a request of any kind. Someone else's is led by their name. */
export function RequestLine({ row, lastLine, onPress, children }: Props): ReactElement {
  const screens = useScreens();
  const isMine = useSession(({ userId }) => userId === row.userId);
  return (
    <Row
      leading={<Well {...KIND_LOOKS[row.targetType].emblem} />}
      title={isMine ? row.title : row.requesterName}
      lines={[!isMine && row.title, row.when, row.note, lastLine]}
      figure={row.figure}
      trailing={<StatusPill status={row.status} paidAt={row.paidAt} />}
      onPress={
        onPress ?? (() => screens.navigate('Request', { targetType: row.targetType, id: row.targetId }))
      }
    >
      {children}
    </Row>
  );
}
