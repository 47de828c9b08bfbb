import { STAGE_NAMES, STAGES, type Stage } from '@lanyard/core/rules/leads';
import { useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button, type ButtonProps } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Frame } from '@/components/common/Frame';
import { Inline, Stack } from '@/components/common/Layout';
import { Loading } from '@/components/common/Loading';
import { Text } from '@/components/common/Text';
import { SearchBox } from '@/components/form/SearchBox';
import { useStage } from '@/hooks/leads';
import { themed, usePalette } from '@/theme';
import { GUTTER, RADIUS, STACK_GAP } from '@/theme/metrics';
import { LeadCard } from './LeadCard';
import { emptyPipeline, firstFilled, STAGE_EMBLEMS } from './stages';
import { StageSummary } from './StageSummary';

/** The pipeline in a wide browser: every stage at once, each scrolling by itself. */
export function PipelineColumns({ create }: { create: ButtonProps }): ReactElement {
  const styles = useStyles();
  const [q, setQ] = useState('');
  const first = useStage('new', q);
  const hasFailed = !first.data && first.refusal !== null;
  const isEmpty = first.totals.length > 0 && !firstFilled(first.totals);

  return (
    <Frame source={first}>
      <Inline gap={8} style={styles.tools}>
        <Stack grow>
          <SearchBox label="Search leads" onSearch={setQ} />
        </Stack>
        <Button {...create} />
      </Inline>
      {hasFailed && <Loading source={first} />}
      {isEmpty && <EmptyState {...emptyPipeline(q)} />}
      {!hasFailed && !isEmpty && (
        <ScrollView horizontal contentContainerStyle={styles.columns}>
          {STAGES.map((stage) => (
            <Column key={stage} stage={stage} q={q} />
          ))}
        </ScrollView>
      )}
    </Frame>
  );
}

function Column({ stage, q }: { stage: Stage; q: string }): ReactElement {
  const styles = useStyles();
  const borderColor = usePalette().hues[STAGE_EMBLEMS[stage].hue ?? 'accent'];
  const leads = useStage(stage, q);
  const none = (
    <Text ink="muted" centred>
      {q ? 'No match' : 'No leads'}
    </Text>
  );
  return (
    <View role="region" aria-label={STAGE_NAMES[stage]} style={[styles.column, { borderColor }]}>
      <View role="heading" aria-level={2} style={styles.head}>
        <StageSummary stage={stage} totals={leads.totals} />
      </View>
      <FlatList
        data={leads.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LeadCard lead={item} inColumn />}
        ListEmptyComponent={leads.data ? none : <Loading source={leads} />}
        ListFooterComponent={leads.isLoadingMore ? <ActivityIndicator aria-label="Loading more" /> : null}
        onEndReached={leads.loadMore}
        contentContainerStyle={styles.cards}
        initialNumToRender={6}
        windowSize={5}
      />
    </View>
  );
}

const useStyles = themed(({ field }) => ({
  tools: { paddingHorizontal: GUTTER },
  columns: { flexGrow: 1, gap: 8, padding: GUTTER },
  column: { flexGrow: 1, width: 196, borderTopWidth: 3, borderRadius: RADIUS, backgroundColor: field },
  head: { padding: 12 },
  cards: { gap: STACK_GAP, padding: STACK_GAP },
}));
