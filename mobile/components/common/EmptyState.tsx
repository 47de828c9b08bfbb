import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: ButtonProps;
}

/** `isCompact` omits the icon, for when a header leaves little space. */
export function EmptyState({
  icon,
  title,
  hint,
  action,
  isCompact,
}: EmptyProps & { isCompact?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {!isCompact && (
        <View style={styles.square}>
          <Icon name={icon} size={64} />
        </View>
      )}
      <Text variant="section" centred>
        {title}
      </Text>
      <Text ink="muted" centred style={styles.hint}>
        {hint}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const useStyles = themed(({ field }) => ({
  empty: { alignSelf: 'center', width: '100%', maxWidth: 320, gap: 6, paddingVertical: 28 },
  square: {
    alignSelf: 'center',
    padding: 24,
    marginBottom: 12,
    borderRadius: RADIUS,
    backgroundColor: field,
  },
  hint: { marginBottom: 12 },
}));
