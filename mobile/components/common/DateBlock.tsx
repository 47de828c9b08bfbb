import type { Day } from '@lanyard/core/rules/calendar';
import { dayParts } from '@lanyard/core/rules/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { Text } from './Text';

export function DateBlock({ day }: { day: Day }): ReactElement {
  const { date, month } = dayParts(day);
  return (
    <View style={useStyles().block}>
      <Text variant="section">{date}</Text>
      <Text variant="capitals" ink="muted">
        {month}
      </Text>
    </View>
  );
}

const useStyles = themed(({ field }) => ({
  block: { minWidth: TOUCH, padding: 5, borderRadius: RADIUS, backgroundColor: field, alignItems: 'center' },
}));
