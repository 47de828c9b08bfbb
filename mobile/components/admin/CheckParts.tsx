import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useScreens } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Inline } from '@/components/common/Layout';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Well } from '@/components/common/Well';
import { themed, usePalette } from '@/theme';
import { RADIUS } from '@/theme/metrics';
import type { Check } from './checks';

export function CheckProgress({ done, total }: { done: number; total: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Figure large label={done === total ? 'All set' : 'Checks passed'} value={`${done} of ${total}`} />
      <Inline gap={3} aria-hidden>
        {Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.step, index < done && styles.passed]} />
        ))}
      </Inline>
    </Card>
  );
}

export function OpenCheck({ check: { icon, toDo, why, fix } }: { check: Check }): ReactElement {
  const screens = useScreens();
  return (
    <Row
      leading={<Well icon={icon} hue={fix ? 'amber' : 'rose'} size={40} />}
      title={toDo}
      onPress={fix && (() => fix(screens))}
    >
      {why.map((sentence) => (
        <Text key={sentence} variant="caption" ink="muted" selectable={!fix}>
          {sentence}
        </Text>
      ))}
    </Row>
  );
}

export function DoneChecks({ checks }: { checks: Check[] }): ReactElement {
  const { tones } = usePalette();
  return (
    <Card>
      {checks.map(({ done }) => (
        <Inline key={done} gap={8}>
          <Icon name="checkmark-circle" color={tones.good.text} />
          <Text>{done}</Text>
        </Inline>
      ))}
    </Card>
  );
}

const useStyles = themed(({ border, tones }) => ({
  step: { flex: 1, height: 8, borderRadius: RADIUS / 2, backgroundColor: border },
  passed: { backgroundColor: tones.good.text },
}));
