import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/core/components/glyph';
import { Section } from '@/core/components/section';
import { Tappable } from '@/core/components/tappable';
import { Words } from '@/core/components/words';
import { themedStyles } from '@/core/theme/theme';
import { gap, radius, size } from '@/core/theme/tokens';

import { useBus, useStopChoices } from '../../bus-context';
import { busText } from '../../en';

interface Props {
  readonly stopId: string;
  readonly routes: readonly string[];
}

export function RouteSwitches({ stopId, routes }: Props): ReactNode {
  const styles = useStyles();
  const { choices } = useBus();
  const { hiddenRoutes } = useStopChoices(stopId);
  if (routes.length === 0) return null;

  return (
    <Section title={busText.detail.routesOnCard}>
      <View style={styles.switches}>
        {routes.map((route) => {
          const isShown = !hiddenRoutes.includes(route);
          const tone = isShown ? 'onSolid' : 'quiet';
          const others = hiddenRoutes.filter((each) => each !== route);
          return (
            <Tappable
              key={route}
              role="checkbox"
              aria-checked={isShown}
              label={busText.detail.showRoute(route)}
              onPress={() =>
                choices.change(stopId, {
                  hiddenRoutes: isShown ? [...others, route] : others,
                })
              }
              style={[styles.switch, isShown && styles.shown]}
            >
              <Glyph icon={isShown ? Check : EyeOff} tone={tone} step="xs" />
              <Words look="control" tone={tone}>
                {route}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colours) => ({
  switches: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.s },
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    minHeight: size.touch,
    paddingHorizontal: gap.m,
    borderRadius: radius.slab,
    backgroundColor: colours.wash,
  },
  shown: { backgroundColor: colours.solid },
}));
