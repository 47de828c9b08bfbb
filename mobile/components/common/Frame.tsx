import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, View, type RefreshControlProps, type ViewStyle } from 'react-native';
import { useIsWide } from '@/hooks/layout';
import type { Loadable } from '@/hooks/server';
import { useTask } from '@/hooks/task';
import { refreshEverything } from '@/services/cache';
import { themed, usePalette } from '@/theme';
import { GUTTER, PAGE_WIDTHS, type PageWidth } from '@/theme/metrics';
import { Freshness } from './Freshness';

export interface FrameProps {
  /** Stays above what scrolls: tabs, a search box. */
  top?: ReactNode;
  /** Stays under what scrolls, and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  width?: PageWidth;
}

export function column(width: PageWidth = 'readable'): ViewStyle {
  return { width: '100%', maxWidth: PAGE_WIDTHS[width], alignSelf: 'center', paddingHorizontal: GUTTER };
}

/** What surrounds the scrolling part of every screen. */
export function Frame({
  source,
  top,
  footer,
  width,
  children,
}: FrameProps & { source?: Loadable<unknown>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasWideContent = useIsWide() && width === 'full';
  return (
    <View style={styles.frame}>
      {source && <Freshness source={source} />}
      {top ? <View style={[column(width), styles.top]}>{top}</View> : null}
      {children}
      {footer ? (
        <View style={styles.footer}>
          <View style={column(width)}>
            <View style={[styles.top, hasWideContent && styles.endAligned]}>{footer}</View>
          </View>
        </View>
      ) : null}
    </View>
  );
}

export function usePullToRefresh(source?: Loadable<unknown>): ReactElement<RefreshControlProps> | undefined {
  const { accent } = usePalette();
  const { isBusy, run } = useTask(refreshEverything);
  return (
    source && <RefreshControl refreshing={isBusy} onRefresh={run} tintColor={accent} colors={[accent]} />
  );
}

const useStyles = themed(({ page, border }) => ({
  frame: { flex: 1, backgroundColor: page },
  top: { gap: 8 },
  endAligned: { alignSelf: 'flex-end', width: 360 },
  footer: { paddingVertical: 12, borderTopWidth: 1, borderColor: border },
}));
