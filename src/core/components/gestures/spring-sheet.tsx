import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFlatList,
  useBottomSheet,
  useBottomSheetGestureHandlers,
} from '@gorhom/bottom-sheet';
import {
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { type FlatListProps, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { text } from '../../i18n/en';
import { flow } from '../../theme/flow';
import { themedStyles } from '../../theme/theme';
import { gap, radius, size } from '../../theme/tokens';
import { Frost } from '../frost';
import { hapticTick } from '../haptic-tick';
import { Tappable } from '../tappable';

const SPRING = { damping: 32, stiffness: 320, mass: 1 };
const FULL = 2;

export interface SheetHandle {
  readonly collapse: () => void;
}

interface Props<Item> {
  readonly ref: Ref<SheetHandle>;
  readonly restingHeight: number;
  readonly topInset: number;
  readonly title: ReactNode;
  readonly list: FlatListProps<Item>;
}

function Backing({ style }: BottomSheetBackgroundProps): ReactNode {
  return <Frost shape="sheet" style={[style, useStyles().backing]} />;
}

/**
 * The grabber and the title. The library's own handle comes after the list for
 * a keyboard or screen reader. A tap on the grabber does what dragging does.
 */
function SheetHead({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const { handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize } =
    useBottomSheetGestureHandlers().handlePanGestureHandler;
  const drag = useMemo(
    () =>
      Gesture.Pan()
        .onStart(handleOnStart)
        .onChange(handleOnChange)
        .onEnd(handleOnEnd)
        .onFinalize(handleOnFinalize),
    [handleOnStart, handleOnChange, handleOnEnd, handleOnFinalize]
  );
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <Tappable
          label={text.resizeSheet}
          onPress={() =>
            snapToIndex(Math.round(animatedIndex.get()) === FULL ? 0 : FULL)
          }
          style={styles.grabber}
        >
          <View style={styles.bar} />
        </Tappable>
        {children}
      </View>
    </GestureDetector>
  );
}

/** A list on a sheet that springs between resting, part and full height. */
export function SpringSheet<Item>({ ref, ...props }: Props<Item>): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const snapPoints = useMemo(
    () => [props.restingHeight, '68%', '100%'],
    [props.restingHeight]
  );
  useImperativeHandle(ref, () => ({
    collapse: () => sheet.current?.collapse(),
  }));
  const opensForKeyboard = {
    onKeyUp: ({ nativeEvent }: { nativeEvent: { key: string } }) =>
      nativeEvent.key === 'Tab' && sheet.current?.expand(),
  };

  return (
    <View
      style={[StyleSheet.absoluteFill, flow.porous, flow.clipped]}
      {...opensForKeyboard}
    >
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animateOnMount={false}
        animationConfigs={SPRING}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        // Leaves the clipping to the view around it.
        detached={Platform.OS === 'web'}
        topInset={props.topInset}
        backgroundComponent={Backing}
        handleComponent={null}
        onAnimate={(from, to) => from >= 0 && from !== to && hapticTick()}
      >
        <SheetHead>{props.title}</SheetHead>
        <BottomSheetFlatList {...props.list} />
      </BottomSheet>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  backing: { bottom: -radius.sheet },
  grabber: {
    alignItems: 'center',
    height: size.touch,
    paddingTop: gap.s + gap.hair,
    marginBottom: gap.l - size.touch,
  },
  bar: {
    width: size.touch - gap.s,
    height: gap.xs + size.line,
    borderRadius: radius.round,
    backgroundColor: colours.edge,
  },
}));
