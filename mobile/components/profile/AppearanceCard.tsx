import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chips, type Option } from '@/components/common/Chips';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Tappable } from '@/components/common/Tappable';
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
        <Inline role="radiogroup" aria-label="Accent" gap={6}>
          {(Object.keys(ACCENTS) as AccentName[]).map((accent) => (
            <Tappable
              key={accent}
              role="radio"
              aria-label={ACCENTS[accent].name}
              aria-checked={accent === chosen.accent}
              onPress={() => chooseAppearance({ accent })}
              style={[styles.swatch, { backgroundColor: ACCENTS[accent][scheme] }]}
            >
              {accent === chosen.accent && <Icon name="checkmark" size={24} color={onAccent} />}
            </Tappable>
          ))}
        </Inline>
      </FieldFrame>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
