import type { ReactNode } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
} from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { flow } from '../theme/flow';
import { gap, motion, size } from '../theme/tokens';
import { Frost } from './frost';
import { useTabBarSpace } from './tab-bar';
import { Tappable } from './tappable';
import { Words } from './words';

interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  // The library lifts a toast above the keyboard on iOS only.
  if (Platform.OS === 'android') Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'info',
    text1: message,
    props: { action },
    visibilityTime: action ? motion.toastWithActionMs : motion.toastMs,
  });
}

function drawToast({
  isVisible,
  text1,
  hide,
  props: { action },
}: ToastConfigParams<{ readonly action?: ToastAction }>): ReactNode {
  if (!isVisible) return null;
  return (
    <Frost shape="sheet" role="alert" style={[flow.row, styles.toast]}>
      <Words look="strong" style={[flow.shrink, flow.padded]}>
        {text1}
      </Words>
      {action && (
        <Tappable
          label={action.label}
          // Or the toast's own swipe takes any tap that moves two points.
          cancelable={false}
          style={[flow.centre, styles.action]}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Words look="heading" tone="brandInk">
            {action.label}
          </Words>
        </Tappable>
      )}
    </Frost>
  );
}

const CONFIG = { info: drawToast };

export function ToastHost(): ReactNode {
  return (
    <Toast
      type="info"
      config={CONFIG}
      position="bottom"
      bottomOffset={useTabBarSpace() + gap.s}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: size.panel,
    minHeight: size.field,
    marginHorizontal: gap.l,
    paddingHorizontal: gap.l,
  },
  action: { minWidth: size.touch, minHeight: size.touch },
});
