import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullControl } from '../refresh/pull-control';
import { flow } from '../theme/flow';
import { themedStyles, useTheme } from '../theme/theme';
import { gap, radius, size } from '../theme/tokens';
import { useTabBarSpace } from './tab-bar';

const GLOW_HEIGHT = 230;
/** From the top of the screen to the first thing drawn on it. */
export function useTopSpace(): number {
  return Math.max(useSafeAreaInsets().top + gap.s, gap.gutter);
}

interface PageProps {
  readonly header?: ReactNode;
  readonly pullable?: boolean;
}

interface FrameProps extends PageProps {
  /** Draws the scroller, with `lead` as its first content. */
  readonly children: (
    scroll: ScrollViewProps,
    lead: ReactElement | null
  ) => ReactNode;
}

/** The ground, the header and the safe column that every list screen shares. */
export function PageFrame({
  header,
  pullable,
  children,
}: FrameProps): ReactNode {
  const { colours, hasLargeText } = useTheme();
  const styles = useStyles();
  const paddingTop = useTopSpace();
  const { width } = useWindowDimensions();
  const paddingHorizontal = Math.max(0, (width - size.column) / 2);
  const paddingBottom = useTabBarSpace() + gap.gutter;
  // With large text a pinned header would crowd out the content.
  const isPinned = !hasLargeText;
  const lead = header ? <View style={flow.stack}>{header}</View> : null;

  return (
    <KeyboardAvoidingView
      // Edge to edge, Android no longer shrinks the window for its keyboard.
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={[styles.page, { paddingTop }]}
    >
      <LinearGradient
        colors={[colours.glow, colours.ground]}
        style={styles.glow}
      />
      {isPinned && (
        <View style={[styles.pinned, { paddingHorizontal }]}>{lead}</View>
      )}
      {children(
        {
          style: styles.scroller,
          contentContainerStyle: [
            flow.stack,
            { paddingHorizontal, paddingBottom },
          ],
          showsVerticalScrollIndicator: false,
          keyboardShouldPersistTaps: 'handled',
          keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
          automaticallyAdjustKeyboardInsets: true,
          tabIndex: Platform.OS === 'web' ? 0 : undefined,
          refreshControl:
            pullable && Platform.OS !== 'web' ? <PullControl /> : undefined,
        },
        isPinned ? null : lead
      )}
    </KeyboardAvoidingView>
  );
}

export function Page({
  centred = false,
  children,
  ...frame
}: PageProps & {
  readonly centred?: boolean;
  readonly children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <PageFrame {...frame}>
      {(scroll, lead) => (
        <ScrollView
          {...scroll}
          contentContainerStyle={[
            scroll.contentContainerStyle,
            centred && styles.centred,
          ]}
        >
          {lead}
          {children}
        </ScrollView>
      )}
    </PageFrame>
  );
}

const useStyles = themedStyles((colours) => ({
  page: {
    flex: 1,
    paddingHorizontal: gap.gutter,
    backgroundColor: colours.ground,
  },
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: GLOW_HEIGHT,
  },

  pinned: { paddingBottom: gap.m, zIndex: 1 },
  scroller: {
    flex: 1,
    borderTopLeftRadius: radius.slab,
    borderTopRightRadius: radius.slab,
  },
  centred: { flexGrow: 1, justifyContent: 'center' },
}));
