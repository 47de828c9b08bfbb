import type { RequestDetail } from '@lanyard/core/api/requests';
import { kindOf } from '@lanyard/core/rules/kinds';
import { STATUS_NAMES } from '@lanyard/core/rules/statuses';
import type { ReactElement } from 'react';
import StepIndicator from 'react-native-step-indicator';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { usePalette } from '@/theme';

/** The stages that this request passes through, and the one it has reached. */
function stagesOf(request: RequestDetail): { labels: string[]; reached: number; hasStopped?: boolean } {
  const { decider, onceApproved } = kindOf(request);
  const start = ['Submitted', decider === 'finance' ? 'With finance' : 'With manager'];
  if (request.status === 'rejected' || request.status === 'cancelled') {
    return { labels: [...start, STATUS_NAMES[request.status]], reached: 2, hasStopped: true };
  }
  const ends =
    decider === 'finance' ? ['Paid'] : ['Approved', ...(onceApproved === 'finance-pays' ? ['Paid'] : [])];
  const labels = [...start, ...ends];
  return { labels, reached: request.status === 'pending' ? 1 : request.paidAt ? labels.length - 1 : 2 };
}

export function Progress({ request }: { request: RequestDetail }): ReactElement {
  const { accent, border, card, tones } = usePalette();
  const { labels, reached, hasStopped } = stagesOf(request);
  const current = hasStopped ? tones.bad.text : accent;
  const currentIcon = hasStopped
    ? 'close'
    : request.status === 'pending'
      ? 'ellipsis-horizontal'
      : 'checkmark';

  return (
    <StepIndicator
      key={`${current} ${card}`}
      stepCount={labels.length}
      currentPosition={reached}
      labels={labels}
      renderLabel={({ label, position }) => (
        <Text
          variant={position === reached ? 'tile' : 'caption'}
          ink={position === reached ? 'text' : 'muted'}
          centred
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      )}
      renderStepIndicator={({ position }) =>
        position <= reached && (
          <Icon name={position === reached ? currentIcon : 'checkmark'} size={16} color={card} />
        )
      }
      customStyles={{
        stepIndicatorSize: 24,
        currentStepIndicatorSize: 28,
        currentStepStrokeWidth: 0,
        separatorStrokeWidth: 2,
        separatorFinishedColor: accent,
        separatorUnFinishedColor: border,
        stepIndicatorFinishedColor: accent,
        stepIndicatorUnFinishedColor: border,
        stepIndicatorCurrentColor: current,
      }}
    />
  );
}
