import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCore } from '../core-module';
import { flow } from '../theme/flow';
import { themedStyles, useTheme } from '../theme/theme';
import { gap, radius, size, type } from '../theme/tokens';
import { Frost } from './frost';
import { Glyph, type Icon } from './glyph';
import { Tappable } from './tappable';
import { Words } from './words';

export interface Tab {
  readonly name: string;
  readonly label: string;
  readonly icon: Icon;
}

/** From the foot of the screen to the top of the floating tab bar. */
export function useTabBarSpace(): number {
  return Math.max(useSafeAreaInsets().bottom, gap.gutter) + size.tabBar;
}

interface Props extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  readonly tabs: readonly Tab[];
}

export function TabBar({ tabs, state, navigation }: Props): ReactNode {
  const styles = useStyles();
  const { colours, isWide } = useTheme();
  const bottom = useTabBarSpace() - size.tabBar;
  const current = state.routes[state.index]?.name ?? '';
  const { lastTab } = useCore();
  useEffect(() => lastTab.set(current), [lastTab, current]);

  function open(name: string): void {
    // The event lets a second tap take the tab's stack back to its top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find((route) => route.name === name)?.key,
      canPreventDefault: true,
    });
    if (name !== current) navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.dock, flow.porous, { bottom }]}>
      {!isWide && (
        <LinearGradient
          colors={[`${colours.ground}00`, colours.ground]}
          locations={[0, 0.75]}
          style={[styles.fade, { bottom: -bottom }]}
        />
      )}
      <Frost shape="round" role="tablist" style={styles.bar}>
        {tabs.map(({ name, label, icon }) => {
          const isCurrent = name === current;
          const tone = isCurrent ? 'brandInk' : 'quiet';
          return (
            <Tappable
              key={name}
              role="tab"
              testID={`tab-${name}`}
              aria-selected={isCurrent}
              label={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => open(name)}
              style={[flow.centre, styles.tab, isCurrent && styles.current]}
            >
              <Glyph icon={icon} tone={tone} step="m" />
              <Words
                look={isCurrent ? 'tinyBold' : 'tiny'}
                tone={tone}
                style={styles.label}
              >
                {label}
              </Words>
            </Tappable>
          );
        })}
      </Frost>
    </View>
  );
}

const useStyles = themedStyles((colours, { textScale }) => {
  const { fontSize, lineHeight } = textScale > 1 ? type.note : type.tiny;
  return {
    dock: {
      position: 'absolute',
      left: gap.gutter,
      right: gap.gutter,
      alignItems: 'center',
    },
    fade: {
      position: 'absolute',
      top: 0,
      left: -gap.gutter,
      right: -gap.gutter,
      pointerEvents: 'none',
    },
    bar: {
      flexDirection: 'row',
      width: '100%',
      maxWidth: size.panel,
      height: size.tabBar,
      padding: gap.xs + size.line,
    },
    tab: { flex: 1, gap: gap.hair, borderRadius: radius.round },
    current: { backgroundColor: colours.tint },
    label: { fontSize, lineHeight },
  };
});
