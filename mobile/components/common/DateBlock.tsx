import type { Day } from '@lanyard/core/rules/calendar';
import { dayParts } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { tint } from '@/theme/palette';
import { Text } from './Text';

/** Keeps the width of every block the same, so that the rows line up. */
const MAX_FONT_SCALE = 1.3;

export function DateBlock({ day }: { day: Day }): ReactElement {
  const { date, month } = dayParts(day);
  return (
    <View style={useStyles().block}>
      <Text variant="section" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {date}
      </Text>
      <Text variant="capitals" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {month}
      </Text>
    </View>
  );
}

const useStyles = themed(({ accent }) => ({
  block: {
    minWidth: TOUCH,
    padding: 5,
    borderRadius: RADIUS,
    backgroundColor: tint(accent),
    alignItems: 'center',
  },
}));
