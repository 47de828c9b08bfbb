import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { themed } from '@/theme';
import { TOUCH } from '@/theme/metrics';
import type { ChoiceProps } from './Chips';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Underline tabs, which scroll sideways when they do not fit. */
export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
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
