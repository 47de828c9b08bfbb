import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { themed } from '@/theme';
import { TOUCH } from '@/theme/metrics';
import type { ChoiceProps } from './Chips';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Underline tabs, which scroll sideways when they do not fit. */
export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const tabOffsets = useRef<number[]>([]);

  /** Leaves part of the previous tab visible, to show that the strip scrolls. */
  function scrollToTab(index: number, animated: boolean): void {
    scrollView.current?.scrollTo({ x: Math.max((tabOffsets.current[index] ?? 0) - TOUCH, 0), animated });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={isChosen}
            onLayout={({ nativeEvent }) => {
              tabOffsets.current[index] = nativeEvent.layout.x;
              if (isChosen) scrollToTab(index, false);
            }}
            onPress={() => {
              scrollToTab(index, true);
              onChange(option.value);
            }}
            style={({ pressed }) => [styles.tab, isChosen && styles.chosen, pressed && styles.pressed]}
          >
            <Text variant="strong" ink={isChosen ? 'accent' : 'muted'}>
              {option.label}
            </Text>
            {option.note ? (
              <Text variant="caption" ink="muted" centred>
                {option.note}
              </Text>
            ) : null}
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themed(({ border, accent, field }) => ({
  strip: { flexGrow: 0, borderBottomWidth: 1, borderColor: border },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: accent },
  pressed: { backgroundColor: field },
}));
