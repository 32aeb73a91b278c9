import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrainFront from 'lucide-react-native/icons/train-front';
import { useMemo } from 'react';

import { Ruled } from '@/core/components/card';
import { openScreen } from '@/core/components/open-screen';
import { GlyphRow } from '@/core/components/rows';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { dotted } from '@/core/i18n/grammar';
import { distanceText } from '@/core/location/distance-text';
import { nearestFirst } from '@/core/location/geo';
import { flow } from '@/core/theme/flow';
import {
  EntranceCallout,
  EntranceRow,
  entrancesOf,
  StepFreeNote,
  useNetwork,
  useTableRefresh,
} from '@/features/rail';
import { type Entrance, isLineCode } from '@/transit/domain/models';
import { transitText } from '@/transit/presentation/en';
import { links } from '@/transit/presentation/links';

import { SCALE } from '../../../domain/viewpoint';
import { mapText } from '../../en';
import type { Pin } from '../../surface/contract';
import type { Layer, LayerInput, SheetRow } from './_layer';

/** Entrances are pinned this many screen points from the centre, at most. */
const PIN_REACH_POINTS = 700;

function entrancePin(
  { id, name, lat, lon, isElevator }: Entrance,
  chosenId?: string
): Pin {
  const [plain, chosen] = isElevator
    ? (['elevator', 'chosenElevator'] as const)
    : (['entrance', 'chosenEntrance'] as const);
  return {
    id,
    lat,
    lon,
    kind: id === chosenId ? chosen : plain,
    label: mapText.entrances.pin(name, isElevator),
  };
}

interface Input extends LayerInput {
  /** Takes the map to a station, or to an entrance and its callout. */
  readonly show: (id: string) => void;
}

export function useEntranceLayer({
  isActive,
  hasMap,
  camera,
  chosenId,
  rider,
  show,
}: Input): Layer {
  const network = useNetwork();
  const { stations, entrances, stationAt } = network;
  useTableRefresh({ wanted: isActive });
  const { centre, scale } = camera.view;

  const station = useMemo(
    () =>
      stationAt(
        nearestFirst(entrances, centre).find((each) =>
          stationAt(each.stationCodes[0])
        )?.stationCodes[0]
      ),
    [entrances, stationAt, centre]
  );
  const chosen = entrances.find(({ id }) => id === chosenId);
  const chosenStation = stationAt(chosen?.stationCodes[0]);

  const pins = useMemo((): Pin[] => {
    if (scale <= SCALE.farthestPins) {
      return nearestFirst(entrances, centre, PIN_REACH_POINTS * scale).map(
        (each) => entrancePin(each, chosenId)
      );
    }
    const kind = scale > SCALE.stationDots ? 'farStation' : 'station';
    return stations.map(({ code, shortName, lat, lon }) => ({
      id: code,
      kind,
      label: shortName,
      lat,
      lon,
    }));
  }, [stations, entrances, centre, scale, chosenId]);

  const rows = useMemo((): SheetRow[] => {
    if (!station) return [];
    const own = entrancesOf(station, entrances);
    const others = nearestFirst(stations, station).filter(
      (each) => each !== station
    );
    const open = (id: string): void =>
      hasMap ? show(id) : openScreen(links.station('maps', station.code));
    return [
      ...own.map((entrance, index) => ({
        key: entrance.id,
        view: (
          <Ruled first={index === 0}>
            <EntranceRow
              entrance={entrance}
              onPress={() => open(entrance.id)}
            />
          </Ruled>
        ),
      })),
      {
        key: 'others',
        view: (
          <>
            <StepFreeNote entrances={own} />
            <Words
              look="control"
              tone="quiet"
              role="heading"
              aria-level={2}
              style={flow.padded}
            >
              {mapText.entrances.otherStations}
            </Words>
          </>
        ),
      },
      ...others.map((other) => ({
        key: other.code,
        view: (
          <Ruled>
            <GlyphRow
              icon={TrainFront}
              title={other.shortName}
              notes={[
                dotted(
                  rider && distanceText(rider, other),
                  transitText.lines(other.lineCodes.filter(isLineCode))
                ),
              ]}
              onPress={() => show(other.code)}
            />
          </Ruled>
        ),
      })),
    ];
  }, [station, stations, entrances, rider, hasMap, show]);

  const title = station?.shortName ?? mapText.layers.entrances;
  return {
    pins,
    rows,
    title,
    rail: network,
    callout: chosen && chosenStation && (
      <EntranceCallout entrance={chosen} station={chosenStation} />
    ),
    titleAction: {
      label: text.favourites.details(title),
      icon: ChevronRight,
      onPress: () => station && openScreen(links.station('maps', station.code)),
    },
  };
}
