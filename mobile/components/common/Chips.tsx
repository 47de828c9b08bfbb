import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { themed, usePalette } from '@/theme';
import { GUTTER, RADIUS, TOUCH } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** A second line, which only tabs show. */
  note?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few, all in view. With `oneLine` they scroll sideways rather than wrap. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  oneLine,
}: ChoiceProps<Value> & { oneLine?: boolean }): ReactElement {
  const styles = useStyles();
  const { text, onAccent } = usePalette();
  const chips = (
    <Inline role="radiogroup" aria-label={label} wrap={!oneLine} gap={6}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        const color = isChosen ? onAccent : text;
        return (
          <Tappable
            key={index}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.chip, isChosen && styles.chosen, pressed && styles.pressed]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="strong" style={{ color }}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Inline>
  );
  return oneLine ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const useStyles = themed(({ field, accent }) => ({
  // Reaches the screen's edges, so that a partly visible chip shows that the strip scrolls.
  strip: { marginHorizontal: -GUTTER },
  stripContent: { paddingHorizontal: GUTTER },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: field,
  },
  chosen: { backgroundColor: accent },
  pressed: { opacity: 0.7 },
}));
