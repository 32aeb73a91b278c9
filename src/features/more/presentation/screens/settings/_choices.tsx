import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/core/components/tappable';
import { Words } from '@/core/components/words';
import { flow } from '@/core/theme/flow';
import { themedStyles } from '@/core/theme/theme';
import { gap, radius, size } from '@/core/theme/tokens';

const KNOB = 27;

export const rowStyle = [flow.row, { paddingVertical: gap.gutter }];

interface Props {
  readonly label: string;
  readonly isOn: boolean;
  readonly onPress: () => void;
}

export function RadioRow({ isOn, ...control }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable {...control} role="radio" aria-checked={isOn} style={rowStyle}>
      <Words look="strong" style={flow.fill}>
        {control.label}
      </Words>
      <View style={[styles.radio, isOn && styles.radioOn]} />
    </Tappable>
  );
}

export function SwitchRow({
  isOn,
  note,
  ...control
}: Props & { readonly note: string }): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      {...control}
      role="switch"
      aria-checked={isOn}
      accessibilityHint={note}
      style={rowStyle}
    >
      <View style={flow.fill}>
        <Words look="strong">{control.label}</Words>
        <Words look="note" tone="quiet">
          {note}
        </Words>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  radio: {
    width: gap.l,
    height: gap.l,
    borderRadius: radius.round,
    borderWidth: gap.hair,
    borderColor: colours.outline,
  },
  radioOn: {
    borderWidth: gap.s - size.line,
    borderColor: colours.on,
    backgroundColor: colours.knob,
  },
  track: {
    width: size.button,
    padding: gap.hair,
    borderRadius: radius.round,
    backgroundColor: colours.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.on },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: radius.round,
    backgroundColor: colours.knob,
  },
}));
