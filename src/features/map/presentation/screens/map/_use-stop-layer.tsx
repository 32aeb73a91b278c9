import Search from 'lucide-react-native/icons/search';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useMemo, useState } from 'react';

import { Ruled } from '@/core/components/card';
import { Remark } from '@/core/components/notice';
import { openScreen } from '@/core/components/open-screen';
import { useFavourites } from '@/core/favourites/actions';
import { nearestFirst, type Point } from '@/core/location/geo';
import { useReading, useWatch } from '@/core/refresh/hooks';
import {
  areaToFetch,
  StopCallout,
  StopListPending,
  StopRow,
  useBus,
  useStops,
} from '@/features/bus';
import { HALF_MILE_M } from '@/transit/domain/service-area';
import { links } from '@/transit/presentation/links';

import { SCALE } from '../../../domain/viewpoint';
import { mapText } from '../../en';
import type { Pin } from '../../surface/contract';
import type { Layer, LayerInput, SheetRow } from './_layer';

/** How long the camera must rest before its area is worth a call. */
const REST_MS = 900;
/** Twice what the densest real half mile holds. */
const MOST_PINS = 220;

const SAME_PLACE_M = 100;

const words = mapText.stops;

/** The map stays on a place after the rider leaves it, or their fix is lost. */
function useRiderPlaces(rider: Point | undefined): readonly Point[] {
  const [places, setPlaces] = useState<readonly Point[]>([]);
  if (!rider) return places;
  if (nearestFirst(places, rider, SAME_PLACE_M).length === 0) {
    setPlaces([...places, rider]);
  }
  return [...places, rider];
}

function useAreaFetch(area: string | undefined): void {
  const [rested, setRested] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setRested(area), REST_MS);
    return () => clearTimeout(timer);
  }, [area]);
  useWatch(
    useBus().directory.areas,
    area && area === rested ? { onScreen: [], offScreen: [area] } : null
  );
}

export function useStopLayer({
  isActive,
  camera,
  chosenId,
  rider,
  isLocating,
}: LayerInput): Layer {
  const { favourites, directory } = useBus();
  const stops = useStops({ wanted: isActive });
  const saved = useFavourites(favourites);
  const list = useReading(directory.list);
  const hasList = list.data !== undefined;
  const { centre, scale } = camera.view;
  const isFar = scale > SCALE.farthestPins;

  const isWaiting =
    isLocating ||
    camera.isMoving ||
    (!hasList && list.freshness === 'updating');
  const area = areaToFetch(centre, useRiderPlaces(rider));
  useAreaFetch(isActive && !isFar && !isWaiting ? area : undefined);

  const here = useMemo(
    () => (isActive ? nearestFirst(stops, centre, HALF_MILE_M) : []),
    [isActive, stops, centre]
  );
  const chosen = useMemo(
    () =>
      [stops, saved].flatMap(
        (each) => each.find(({ stopId }) => stopId === chosenId) ?? []
      )[0],
    [stops, saved, chosenId]
  );

  const pins = useMemo(() => {
    const shown = new Set(isFar ? [] : here.slice(0, MOST_PINS));
    if (chosen) shown.add(chosen);
    return [...shown].map(({ stopId: id, name, lat, lon }): Pin => {
      const kind = saved.some(({ stopId }) => stopId === id)
        ? 'savedStop'
        : 'stop';
      return {
        id,
        lat,
        lon,
        label: words.pin(name, id),
        kind: id === chosen?.stopId ? 'chosenStop' : kind,
      };
    });
  }, [here, isFar, chosen, saved]);

  const rows = useMemo((): SheetRow[] => {
    if (here.length === 0) {
      return [
        {
          key: 'none',
          view: hasList ? (
            <Remark first>{words.none}</Remark>
          ) : (
            <StopListPending compact />
          ),
        },
      ];
    }
    return here.map((stop, index) => ({
      key: stop.stopId,
      view: (
        <Ruled first={index === 0}>
          <StopRow stop={stop} from={rider} tab="maps" />
        </Ruled>
      ),
    }));
  }, [here, hasList, rider]);

  return {
    pins,
    rows,
    circle: useMemo(
      () => (isFar ? { centre, metres: HALF_MILE_M } : undefined),
      [isFar, centre]
    ),
    callout: chosen && <StopCallout key={chosen.stopId} stop={chosen} />,
    hint: isFar
      ? {
          label: words.zoomIn,
          icon: ZoomIn,
          onPress: () => camera.goTo(centre, { scale: SCALE.opening }),
        }
      : undefined,
    title:
      hasList || here.length > 0
        ? words.title(here.length)
        : mapText.layers.stops,
    titleAction: {
      label: words.search,
      icon: Search,
      onPress: () => openScreen(links.nearbyStops),
    },
  };
}
