import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Action } from '@/core/components/buttons';
import { Frost } from '@/core/components/frost';
import { Glyph } from '@/core/components/glyph';
import { Tappable } from '@/core/components/tappable';
import { showToast } from '@/core/components/toast';
import { Words } from '@/core/components/words';
import { useCore } from '@/core/core-module';
import { openLocationSettings } from '@/core/location/open-settings';
import { flow } from '@/core/theme/flow';
import type { Tone } from '@/core/theme/palette';
import { gap, size } from '@/core/theme/tokens';
import { SECOND } from '@/core/time/units';
import { DOWNTOWN, riderInArea } from '@/transit/domain/service-area';

import { SCALE } from '../../../domain/viewpoint';
import { mapText } from '../../en';
import type { Camera } from './_use-camera';

interface Props extends Action {
  readonly tone?: Tone;
  /** Shows its label beside the icon. */
  readonly worded?: boolean;
}

export function FloatingButton({
  icon,
  tone,
  worded = false,
  ...control
}: Props): ReactNode {
  return (
    <Frost shape="button">
      <Tappable {...control} style={[flow.tightRow, styles.button]}>
        <Glyph icon={icon} tone={tone} />
        {worded && (
          <Words look="control" style={flow.shrink}>
            {control.label}
          </Words>
        )}
      </Tappable>
    </Frost>
  );
}

export function CreditsButton(): ReactNode {
  const { button, data, ...byPlatform } = mapText.credits;
  return (
    <FloatingButton
      icon={Info}
      label={button}
      onPress={() => showToast(`${Platform.select(byPlatform)} ${data}`)}
    />
  );
}

export function LocateButton({
  goTo,
}: {
  readonly goTo: Camera['goTo'];
}): ReactNode {
  const { locator } = useCore();
  const words = mapText.whereabouts;

  async function locate(): Promise<void> {
    const slow = setTimeout(() => showToast(mapText.locating), SECOND);
    const found = await locator.locate({ ask: true });
    clearTimeout(slow);
    if (found.status === 'found') {
      const rider = riderInArea(found);
      goTo(rider ?? DOWNTOWN, { scale: SCALE.opening });
      if (!rider) showToast(words.outside);
    } else if (found.status === 'denied' || found.status === 'servicesOff') {
      showToast(words[found.status], {
        label: words.settings,
        onPress: () =>
          openLocationSettings(found.status === 'denied' ? 'app' : 'phone'),
      });
    } else {
      showToast(words.noFix);
    }
  }

  return (
    <FloatingButton
      icon={LocateFixed}
      tone="link"
      label={mapText.locate}
      onPress={locate}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.touch, paddingHorizontal: gap.m },
});
