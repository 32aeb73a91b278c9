import { type ReactNode, useId } from 'react';
import { type GestureResponderEvent, Platform } from 'react-native';

import { Dimming, type DimmingProps } from './_dimming';
import { isSecondTap } from './_second-tap';

interface Props extends Omit<DimmingProps, 'onPress'> {
  /** Leave it out only for a surface that repeats a named control inside it. */
  readonly label?: string;
  readonly onPress: () => void;
}

/** Every control. It dims when pressed, and a double tap counts once. */
export function Tappable({
  label,
  role = 'button',
  onPress,
  ...rest
}: Props): ReactNode {
  const control = useId();
  const isNamed = label !== undefined;
  const isHarmlessTwice = role === 'tab' || role === 'radio';

  // VoiceOver has no trait for a tab, and would not call it a control.
  const spokenRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;

  function press(event?: GestureResponderEvent): void {
    if (isHarmlessTwice || !isSecondTap(control, event?.nativeEvent)) onPress();
  }

  return (
    <Dimming
      {...rest}
      accessible={isNamed}
      tabIndex={isNamed ? 0 : -1}
      role={isNamed ? spokenRole : undefined}
      aria-label={label}
      onPress={press}
    />
  );
}
