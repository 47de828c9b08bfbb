import type { ApprovalAction, RequestDetail } from '@lanyard/core/api/requests';
import { kindOf } from '@lanyard/core/rules/kinds';
import { sayInstant } from '@lanyard/core/rules/wording';
import { Fragment, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/common/Card';
import { Stack } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/hooks/layout';
import { Progress } from './Progress';

function headline({ action, actorName, actingForName, targetType }: ApprovalAction): string {
  const withdraw = kindOf({ targetType }).takeBack?.to === 'cancelled' ? 'Cancelled' : 'Withdrawn';
  const verb = { submit: 'Submitted', approve: 'Approved', reject: 'Rejected', pay: 'Paid', withdraw }[
    action
  ];
  return `${verb} by ${actorName}${actingForName ? `, acting for ${actingForName}` : ''}`;
}

export function Timeline({ request }: { request: RequestDetail }): ReactElement {
  const { timeline, status } = request;
  // The facts above already show the submission that stands, so only the earlier ones are spelled out.
  const standing = status === 'draft' ? undefined : timeline.filter(({ facts }) => facts).pop();
  // The step labels do not fit in large text, and the entries state the same steps.
  const hasProgress = !useHasLargeText() && status !== 'draft';

  return (
    <Card>
      {hasProgress && <Progress request={request} />}
      {timeline.map((entry, index) => (
        <Fragment key={entry.id}>
          {(index > 0 || hasProgress) && <Divider />}
          <Stack gap={2}>
            <Text variant="strong">{headline(entry)}</Text>
            <Text variant="caption" ink="muted">
              {sayInstant(entry.at)}
            </Text>
            {entry.comment ? (
              <Text selectable>
                {entry.action === 'pay' ? `Reference: ${entry.comment}` : `“${entry.comment}”`}
              </Text>
            ) : null}
            {entry !== standing && entry.facts && (
              <Text ink="muted">{entry.facts.map(({ value }) => value).join(' · ')}</Text>
            )}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}
