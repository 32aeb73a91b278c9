import Compass from 'lucide-react-native/icons/compass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import type { Action } from '@/core/components/buttons';
import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { openScreen } from '@/core/components/open-screen';
import { Shimmer } from '@/core/components/shimmer';
import { useCore } from '@/core/core-module';
import { text } from '@/core/i18n/en';
import type { Whereabouts } from '@/core/location/locator';
import { openLocationSettings } from '@/core/location/open-settings';
import { links } from '@/transit/presentation/links';

import { StopListPending } from '../../components/stop-list-pending';
import { busText } from '../../en';

const { nearby } = busText;

const map: Action = {
  label: nearby.openMap,
  icon: MapIcon,
  onPress: () => openScreen(links.stopMap),
};
const settings = (scope: 'app' | 'phone'): Action => ({
  label: nearby.openSettings,
  icon: Settings,
  onPress: () => openLocationSettings(scope),
});

interface Props {
  readonly reason: Whereabouts['status'] | 'outside' | 'noneNear' | 'noMatch';
  readonly hasList: boolean;
  readonly onShowDowntown: () => void;
}

/** Why there is nothing to list, and a way on. */
export function NoStops({ reason, hasList, onShowDowntown }: Props): ReactNode {
  const { locate } = useCore().locator;
  if (!hasList && (reason === 'noMatch' || reason === 'noneNear'))
    return <StopListPending />;
  if (reason === 'locating' || reason === 'found') {
    return (
      <Card>
        <Shimmer rows={5} first />
      </Card>
    );
  }

  const downtown = {
    label: nearby.showDowntown,
    icon: MapPin,
    onPress: onShowDowntown,
  };
  const retry = {
    label: text.action.tryAgain,
    icon: RefreshCw,
    onPress: () => locate({ ask: true }),
  };
  const state = {
    denied: { icon: LocateOff, actions: [map, settings('app')] },
    servicesOff: { icon: LocateOff, actions: [settings('phone'), retry, map] },
    noFix: { icon: LocateOff, actions: [retry, map] },
    outside: { icon: Compass, actions: [downtown, map] },
    noneNear: { icon: MapPinOff, actions: [map, downtown] },
    noMatch: { icon: SearchX },
  }[reason];
  return <EmptyState {...nearby[reason]} {...state} />;
}
