import { useLocalSearchParams } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { openScreen } from '@/core/components/open-screen';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { TitleSlab } from '@/core/components/title-slab';
import { AS_EXTRA, useReading, useWatch } from '@/core/refresh/hooks';
import { TroubleNotice } from '@/core/refresh/trouble-notice';
import { UpdatedLine } from '@/core/refresh/updated-line';
import { useTheme } from '@/core/theme/theme';
import { IncidentSection } from '@/transit/presentation/incident-section';
import { links } from '@/transit/presentation/links';

import { allRoutes } from '../../../domain/saved-stop';
import { useBus, useStops } from '../../bus-context';
import { RetiredActions } from '../../components/retired-actions';
import { RouteAlerts } from '../../components/route-alerts';
import { busText } from '../../en';
import { StopActions } from './_actions';
import { RouteSwitches } from './_route-switches';
import { Timeline } from './_timeline';
import { StopTitle } from './_title';

function StopDetail({ stopId }: { readonly stopId: string }): ReactNode {
  const { favourites, arrivals, incidents } = useBus();
  const saved = useStore(favourites.store, () => favourites.find(stopId));
  // Remembered, so that the star can save it again with no stop list at hand.
  const [savedAtFirst] = useState(saved);
  const stops = useStops({ wanted: !savedAtFirst });
  const stop =
    saved ?? savedAtFirst ?? stops.find((each) => each.stopId === stopId);

  useWatch(arrivals, { onScreen: [stopId] });
  useWatch(incidents, AS_EXTRA);
  const reading = useReading(arrivals, stopId);
  const due = reading.data?.predictions ?? [];
  const routes = allRoutes(
    stop?.routes ?? [],
    due.map((bus) => bus.routeId)
  );

  const { isCramped } = useTheme();
  const hasDrawnBuses = useDeferredValue(true, false);
  const isRetired = reading.freshness === 'gone';

  if (isRetired && !stop) {
    const onPress = (): void => openScreen(links.nearbyStops);
    return (
      <Page header={<TitleSlab title={busText.title} parent={links.bus} />}>
        <EmptyState
          icon={MapPinOff}
          {...busText.detail.unknown}
          actions={[
            { label: busText.empty.nearby, icon: LocateFixed, onPress },
          ]}
        />
      </Page>
    );
  }

  const switches = saved && !isRetired && (
    <RouteSwitches stopId={stopId} routes={routes} />
  );
  const header = (
    <>
      <StopTitle stopId={stopId} stop={stop} reading={reading} />
      <TroubleNotice
        state={reading.freshness}
        offlineText={reading.data && busText.offline}
      />
    </>
  );

  return (
    <Page header={header} pullable>
      {stop && <StopActions stopId={stopId} canRename={saved !== undefined} />}
      {!isCramped && switches}
      <Section
        title={busText.detail.nextBuses}
        aside={<UpdatedLine feed={arrivals} keys={[stopId]} />}
      >
        {due.length > BUSES_IN_VIEW && <RouteAlerts routes={routes} />}
        <Card>
          <Timeline stopId={stopId} reading={reading} />
          {isRetired && saved && <RetiredActions stop={saved} />}
        </Card>
      </Section>
      {isCramped && switches}
      {hasDrawnBuses && <IncidentSection feed={incidents} on={routes} />}
    </Page>
  );
}

/** With more buses than this, the alerts below them are out of sight. */
const BUSES_IN_VIEW = 4;

export function StopDetailScreen(): ReactNode {
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  return <StopDetail key={stopId} stopId={stopId.trim()} />;
}
