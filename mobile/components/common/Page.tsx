import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useHasLargeText } from '@/hooks/layout';
import type { Loadable } from '@/hooks/server';
import { GUTTER, SECTION_GAP } from '@/theme/metrics';
import { column, Frame, usePullToRefresh, type FrameProps } from './Frame';
import { Loading } from './Loading';

interface Props extends FrameProps {
  /** The data that the page shows. Until it is there, the page shows that it is loading or has failed. */
  source?: Loadable<unknown>;
  children?: ReactNode;
}

/** A screen of sections that scroll. */
export function Page({ children, footer, ...frame }: Props): ReactElement {
  const { source, width } = frame;
  // With large text, a fixed footer can fill all the space above the keyboard.
  const isFooterFixed = !useHasLargeText();
  return (
    <Frame {...frame} footer={isFooterFixed && footer}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[column(width), styles.sections]}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(source)}
      >
        {source && source.data === undefined ? <Loading source={source} /> : children}
        {!isFooterFixed && footer}
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({ sections: { gap: SECTION_GAP, paddingVertical: GUTTER } });
