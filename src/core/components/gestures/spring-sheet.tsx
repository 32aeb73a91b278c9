import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetFlatList,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { type FlatListProps, Platform, StyleSheet, View } from 'react-native';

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

const TitleContext = createContext<ReactNode>(null);

/** A tap does what dragging does, for those who cannot drag. */
function Grabber(): ReactNode {
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <>
      <Tappable
        label={text.resizeSheet}
        onPress={() =>
          snapToIndex(Math.round(animatedIndex.get()) === FULL ? 0 : FULL)
        }
        style={styles.grabber}
      >
        <View style={styles.bar} />
      </Tappable>
      {use(TitleContext)}
    </>
  );
}

/** A list on a sheet that springs between resting, 60% and full height. */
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
      <TitleContext value={props.title}>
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
          handleComponent={Grabber}
          onAnimate={(from, to) => from >= 0 && from !== to && hapticTick()}
        >
          <BottomSheetFlatList {...props.list} />
        </BottomSheet>
      </TitleContext>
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
