import BusFront from 'lucide-react-native/icons/bus-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { flow } from '@/core/theme/flow';
import { PALETTES } from '@/core/theme/palette';
import { radius } from '@/core/theme/tokens';

import { Elevator } from './access-icons';
import {
  PIN_GLYPH_SHARE,
  PIN_LOOKS,
  PIN_RING,
  type PinKind,
} from './pin-looks';

const GLYPHS = {
  bus: BusFront,
  star: Star,
  door: DoorOpen,
  elevator: Elevator,
  train: TrainFront,
};

export const PinFace = memo(function PinFace({
  kind,
}: {
  readonly kind: PinKind;
}): ReactNode {
  const { glyph, fill, ink, size } = PIN_LOOKS[kind];
  const Drawing = glyph && GLYPHS[glyph];
  return (
    <View
      style={[
        flow.centre,
        styles.pin,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      {Drawing && (
        <Drawing
          color={ink}
          fill={glyph === 'star' ? ink : 'none'}
          size={size * PIN_GLYPH_SHARE}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pin: {
    borderRadius: radius.round,
    borderWidth: PIN_RING.width,
    borderColor: PIN_RING.colour,
    boxShadow: `0 1px 2px ${PALETTES.dark.shadow}`,
  },
});
