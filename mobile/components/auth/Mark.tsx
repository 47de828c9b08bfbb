import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK_PATH } from '@/theme/mark';

export function Mark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={MARK_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
