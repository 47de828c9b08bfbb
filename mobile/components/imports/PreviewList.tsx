import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { column, Frame } from '@/components/common/Frame';
import { Inline } from '@/components/common/Layout';
import { Heading } from '@/components/common/Section';
import { GUTTER, STACK_GAP, TOUCH } from '@/theme/metrics';

interface Props<Item> {
  header: ReactElement;
  /** Each is headed by its key. */
  groups: { key: string; aside: ReactNode; data: Item[] }[];
  row: (item: Item) => ReactElement;
  footer: ReactNode;
}

/** A file's rows under headings. There can be hundreds, so only those near the view are mounted. */
export function PreviewList<Item>({ header, groups, row, footer }: Props<Item>): ReactElement {
  return (
    <Frame footer={footer}>
      <SectionList
        tabIndex={0}
        sections={groups}
        ListHeaderComponent={header}
        renderSectionHeader={({ section }) => (
          <Inline wrap style={styles.heading}>
            <Heading>{section.key}</Heading>
            {section.aside}
          </Inline>
        )}
        renderItem={({ item }) => <View style={styles.row}>{row(item)}</View>}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[column(), styles.rows]}
        initialNumToRender={16}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: GUTTER },
  row: { paddingBottom: STACK_GAP },
  heading: {
    justifyContent: 'space-between',
    alignContent: 'center',
    rowGap: 0,
    minHeight: TOUCH,
    marginTop: 8,
  },
});
