import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Loadable } from '@/hooks/server';
import { useTask } from '@/hooks/task';
import { OFFLINE } from '@/services/api';
import { themed } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { Inline, Stack } from './Layout';
import { Notice } from './Notice';

/** Stands where data is not there yet: a skeleton while it loads, and the reason if it failed. */
export function Loading({
  source,
  isCompact,
}: {
  source: Loadable<unknown>;
  isCompact?: boolean;
}): ReactElement {
  const retry = useTask(source.reload);
  if (!source.refusal) return <Skeleton rowCount={3} />;
  return (
    <View role="alert">
      <EmptyState
        icon={source.refusal.code === OFFLINE.code ? 'cloud-offline-outline' : 'alert-circle-outline'}
        isCompact={isCompact}
        title="This could not be loaded"
        hint={source.refusal.message}
        action={{
          label: 'Try again',
          look: 'plain',
          icon: 'refresh',
          onPress: retry.run,
          busy: retry.isBusy,
        }}
      />
    </View>
  );
}

/** `Loading` for one section of a screen. `subject` names its data at the start of a sentence. */
export function SectionLoading({
  source,
  subject,
}: {
  source: Loadable<unknown>;
  subject: string;
}): ReactElement {
  const retry = useTask(source.reload);
  if (!source.refusal) return <Skeleton rowCount={1} />;
  return (
    <Notice tone="neutral" icon="alert-circle" message={`${subject} could not be loaded.`}>
      <Button label="Try again" look="plain" icon="refresh" onPress={retry.run} busy={retry.isBusy} />
    </Notice>
  );
}

function Skeleton({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, row) => (
        <Card key={row}>
          <Inline>
            <View style={[styles.bone, styles.well]} />
            <Stack grow gap={8}>
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.line]} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = themed(({ field }) => ({
  bone: { borderRadius: RADIUS, backgroundColor: field },
  well: { width: 44, height: 44 },
  title: { width: '60%', height: 14 },
  line: { width: '35%', height: 10 },
}));
