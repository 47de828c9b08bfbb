import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chips, type Option } from '@/components/common/Chips';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { FieldFrame } from '@/components/form/FieldFrame';
import { chooseAppearance, useAppearance, type Appearance } from '@/stores/appearance';
import { usePalette } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { ACCENTS, type AccentName } from '@/theme/palette';

const MODES: Option<Appearance['mode']>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function AppearanceCard(): ReactElement {
  const chosen = useAppearance();
  const { scheme, onAccent } = usePalette();
  return (
    <Card>
      <FieldFrame label="Theme">
        <Chips
          label="Theme"
          options={MODES}
          value={chosen.mode}
          onChange={(mode) => chooseAppearance({ mode })}
        />
      </FieldFrame>
      <FieldFrame label="Accent">
        <Inline role="radiogroup" aria-label="Accent" wrap gap={6}>
          {(Object.keys(ACCENTS) as AccentName[]).map((accent) => (
            <Tappable
              key={accent}
              role="radio"
              aria-checked={accent === chosen.accent}
              onPress={() => chooseAppearance({ accent })}
              style={[styles.swatch, { backgroundColor: ACCENTS[accent][scheme] }]}
            >
              {accent === chosen.accent && <Icon name="checkmark" size={16} color={onAccent} />}
              <Text variant="strong" style={{ color: onAccent }}>
                {ACCENTS[accent].name}
              </Text>
            </Tappable>
          ))}
        </Inline>
      </FieldFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: 4,
    minHeight: TOUCH,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
