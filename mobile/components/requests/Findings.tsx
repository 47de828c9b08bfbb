import type { Finding } from '@lanyard/core/api/requests';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useScreens } from '@/app/navigation/screens';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { usePalette } from '@/theme';
import { TOUCH } from '@/theme/metrics';
import { TOPIC_ICONS } from './Facts';

/** The sentences of the evidence. One that speaks of another request opens it. */
export function Findings({ findings }: { findings: Finding[] }): ReactElement[] {
  return findings.map((finding, index) => <Sentence key={index} {...finding} />);
}

function Sentence({ topic, text, needsLook, opens }: Finding): ReactElement {
  const screens = useScreens();
  const { pending } = usePalette().tones;
  const color = needsLook ? pending.text : undefined;
  return (
    <Card
      onPress={opens ? () => screens.push('Request', opens) : undefined}
      style={[styles.sentence, needsLook && { borderColor: pending.fill, backgroundColor: pending.fill }]}
    >
      <Icon name={needsLook ? 'warning' : TOPIC_ICONS[topic]} color={color} />
      <Text variant={needsLook ? 'strong' : 'body'} ink={needsLook ? 'pending' : 'text'} style={styles.words}>
        {text}
      </Text>
      {opens && <Icon name="chevron-forward" color={color} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH, paddingVertical: 10 },
  words: { flex: 1 },
});
