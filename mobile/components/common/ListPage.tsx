import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useIsCramped } from '@/hooks/layout';
import type { Paged } from '@/hooks/server';
import { GUTTER, SECTION_GAP, STACK_GAP } from '@/theme/metrics';
import { Button, type ButtonProps } from './Button';
import { EmptyState, type EmptyProps } from './EmptyState';
import { column, Frame, usePullToRefresh, type FrameProps } from './Frame';
import { Loading } from './Loading';

interface Props<Item> extends FrameProps {
  source: Paged<Item, unknown>;
  keyOf: (item: Item) => string;
  row: (item: Item, index: number) => ReactElement;
  /** Sections that scroll away above the rows. */
  header?: ReactNode;
  empty: EmptyProps;
  /** The create button. It is in the footer, or in the empty state of a list that has no `header`. */
  create?: ButtonProps;
  /** Rows in the first frame, which should be the number that fit on a phone below `header`. */
  initialRowCount?: number;
}

/** A screen of rows, which loads more as it is scrolled and mounts only those near the view. */
export function ListPage<Item>({
  source,
  keyOf,
  row,
  header,
  empty,
  create,
  initialRowCount = header ? 7 : 8,
  footer,
  ...frame
}: Props<Item>): ReactElement {
  const isLoaded = source.data !== undefined;
  const isCompact = useIsCramped() && !!header;
  const isActionInFooter = !!header || !isLoaded || source.items.length > 0;
  const action = create && { icon: 'add' as const, ...create };
  return (
    <Frame
      {...frame}
      source={source}
      footer={footer ?? (action && isActionInFooter && <Button {...action} />)}
    >
      <FlatList
        tabIndex={0}
        data={source.items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.row}>{row(item, index)}</View>}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState action={isActionInFooter ? undefined : action} isCompact={isCompact} {...empty} />
          ) : (
            <Loading source={source} isCompact={isCompact} />
          )
        }
        ListFooterComponent={
          source.isLoadingMore ? <ActivityIndicator aria-label="Loading more" style={styles.rows} /> : null
        }
        onEndReached={source.loadMore}
        refreshControl={usePullToRefresh(source)}
        contentContainerStyle={[column(frame.width), styles.rows]}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={initialRowCount}
        windowSize={7}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: GUTTER },
  row: { paddingBottom: STACK_GAP },
  header: { gap: SECTION_GAP, paddingBottom: 10 },
});
