import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { flow } from '../theme/flow';

export interface TouchRootProps {
  /** Any sign that the rider is there. */
  readonly onTouch: () => void;
  readonly children: ReactNode;
}

export function TouchRoot({ onTouch, children }: TouchRootProps): ReactNode {
  return (
    <GestureHandlerRootView style={flow.fill} onTouchStart={onTouch}>
      {children}
    </GestureHandlerRootView>
  );
}
