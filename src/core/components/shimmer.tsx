import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';

import { text } from '../i18n/en';
import { flow } from '../theme/flow';
import { themedStyles } from '../theme/theme';
import { gap, motion, radius, size } from '../theme/tokens';
import { Ruled } from './card';

/** It comes to rest, since a card out of view may wait a long time. */
const PULSES = 3;

interface Props {
  readonly rows: number;
  readonly first?: boolean;
}

/** The shape of a card's rows while they load. */
export function Shimmer({ rows, first = false }: Props): ReactNode {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useFocusEffect(
    useCallback(() => {
      const pulse = Animated.loop(
        Animated.sequence(
          [motion.pressedOpacity / 2, 1].map((toValue) =>
            Animated.timing(opacity, {
              toValue,
              duration: motion.shimmerMs,
              useNativeDriver: Platform.OS !== 'web',
            })
          )
        ),
        { iterations: PULSES }
      );
      void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
        if (!isReduced) pulse.start();
      });
      return () => pulse.stop();
    }, [opacity])
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={text.loading}
      style={{ opacity }}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Ruled
          key={row}
          first={first && row === 0}
          style={[flow.row, flow.padded]}
        >
          <View style={[styles.bone, styles.block]} />
          <View style={[flow.fill, styles.lines]}>
            <View style={[styles.bone, styles.short]} />
            <View style={[styles.bone, styles.long]} />
          </View>
          <View style={[styles.bone, styles.block]} />
        </Ruled>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((colours) => ({
  bone: { borderRadius: radius.chip, backgroundColor: colours.wash },
  block: { width: size.button, height: gap.l + gap.s },
  lines: { gap: gap.s },
  short: { width: '35%', height: gap.s },
  long: { width: '75%', height: gap.m },
}));
