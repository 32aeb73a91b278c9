import Svg, { Path } from 'react-native-svg';

import type { Icon } from '@/core/components/glyph';

import { ELEVATOR_SHAPE, ESCALATOR_SHAPE } from './access-shapes';

function iconOf(shape: string): Icon {
  return function AccessIcon({ color, size }) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path
          d={shape}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const Elevator = iconOf(ELEVATOR_SHAPE);
export const Escalator = iconOf(ESCALATOR_SHAPE);
