import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { themedStyles } from '@/core/theme/theme';
import { gap, radius } from '@/core/theme/tokens';

import { busText } from '../en';

export const WAIT_STEPS = [
  { from: 0, fill: '#2FBF71' },
  { from: 5, fill: '#6CCB4F' },
  { from: 10, fill: '#B5D92E' },
  { from: 15, fill: '#F0D01E' },
  { from: 20, fill: '#F6AE2D' },
  { from: 30, fill: '#F58B4C' },
] as const;

const CHIP_WIDTH = 68;
export const WAIT_DISC = 52;

interface Props {
  readonly minutes: number;
  /** An old time has no colour, and never reads "Now". */
  readonly isOld?: boolean;
  readonly shape?: 'chip' | 'disc';
}

export function WaitChip({
  minutes,
  isOld = false,
  shape = 'chip',
}: Props): ReactNode {
  const styles = useStyles();
  const fill = WAIT_STEPS.findLast(({ from }) => minutes >= from)?.fill;
  const tone = isOld ? 'quiet' : 'onBright';
  const isNow = minutes === 0 && !isOld;
  return (
    <View
      testID="wait"
      style={[styles.wait, styles[shape], !isOld && { backgroundColor: fill }]}
    >
      <Words
        look={isNow && shape === 'disc' ? 'badge' : 'figure'}
        tone={tone}
        tabular
      >
        {isNow ? busText.arrival.now : minutes}
      </Words>
      {!isNow && (
        <Words look="tag" tone={tone} style={shape === 'disc' && styles.tucked}>
          {text.time.minuteUnit}
        </Words>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours, { textScale }) => ({
  wait: { justifyContent: 'center', backgroundColor: colours.wash },
  chip: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: gap.hair,
    minWidth: CHIP_WIDTH * textScale,
    padding: gap.s - gap.hair,
    borderRadius: radius.chip,
  },
  disc: {
    alignItems: 'center',
    width: WAIT_DISC * textScale,
    height: WAIT_DISC * textScale,
    borderRadius: radius.round,
  },
  tucked: { marginTop: -gap.xs },
}));
