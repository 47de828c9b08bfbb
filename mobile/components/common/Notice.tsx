import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/announcement';
import { usePalette } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  bad: 'alert-circle',
  pending: 'warning',
  good: 'checkmark-circle',
  neutral: 'information-circle',
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  children?: ReactNode;
}

/** A sentence on a tinted ground. Screen readers announce errors (the default tone) and warnings. */
export function Notice({ message, tone = 'bad', icon, children }: Props): ReactElement {
  const { text, fill } = usePalette().tones[tone];
  useAnnouncement(tone === 'bad' || tone === 'pending' ? message : undefined);
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? ICONS[tone]} color={text} />
      <Stack grow gap={8}>
        <Text style={{ color: text }}>{message}</Text>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: RADIUS },
});
