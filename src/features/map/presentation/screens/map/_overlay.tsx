import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { onAndroidBack } from '@/core/components/android-back';
import { Frost } from '@/core/components/frost';
import { useTopSpace } from '@/core/components/page';
import { text } from '@/core/i18n/en';
import { flow } from '@/core/theme/flow';
import { gap, size } from '@/core/theme/tokens';
import { PIN_LOOKS } from '@/transit/presentation/pin-looks';

import type { SurfaceProps } from '../../surface/contract';
import { CreditsButton, FloatingButton, LocateButton } from './_controls';
import type { Layer } from './_layer';
import type { Camera } from './_use-camera';

/** From the sheet's edge up to a chosen pin. */
export const PIN_ABOVE_SHEET = 96;

interface Props {
  readonly clear: SurfaceProps['clear'];
  readonly layer: Layer;
  readonly segments: ReactNode;
  readonly goTo: Camera['goTo'];
  readonly lowerBy: number;
  readonly onDismiss: () => void;
}

/** Everything that floats over the clear part of the map. */
export function Overlay({
  clear,
  layer,
  segments,
  goTo,
  lowerBy,
  onDismiss,
}: Props): ReactNode {
  const paddingTop = useTopSpace();
  const hasCallout = Boolean(layer.callout);
  const abovePin =
    clear.height / 2 - lowerBy + PIN_LOOKS.chosenStop.size / 2 + gap.s;

  useFocusEffect(
    useCallback(
      () => (hasCallout ? onAndroidBack(onDismiss) : undefined),
      [hasCallout, onDismiss]
    )
  );

  return (
    <View style={[styles.overlay, flow.porous, clear, { paddingTop }]}>
      <View style={styles.column}>{segments}</View>
      {layer.hint && !hasCallout && <FloatingButton {...layer.hint} worded />}
      {hasCallout && (
        <View
          style={[
            styles.column,
            styles.calloutRoom,
            flow.porous,
            { marginBottom: abovePin },
          ]}
        >
          <Frost shape="callout" testID="callout" style={flow.shrink}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={styles.callout}
            >
              {layer.callout}
            </ScrollView>
          </Frost>
        </View>
      )}
      <View style={[styles.controls, flow.porous]}>
        {hasCallout && (
          <FloatingButton
            icon={X}
            label={text.action.close}
            onPress={onDismiss}
          />
        )}

        <CreditsButton />
        <LocateButton
          goTo={(place, move) => {
            onDismiss();
            goTo(place, move);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    gap: gap.s,
    paddingHorizontal: gap.gutter,
  },
  column: { width: '100%', maxWidth: size.panel },
  calloutRoom: { flex: 1, justifyContent: 'flex-end' },
  callout: { paddingHorizontal: gap.gutter, paddingBottom: gap.gutter },
  controls: {
    position: 'absolute',
    right: gap.gutter,
    bottom: gap.m,
    flexDirection: 'row',
    gap: gap.s,
  },
});
