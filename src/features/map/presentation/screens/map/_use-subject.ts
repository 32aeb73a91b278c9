import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useBus } from '@/features/bus';
import { entrancesOf, useNetwork } from '@/features/rail';

import { middleOf, SCALE } from '../../../domain/viewpoint';
import { LAYER_KEYS, type LayerKey } from './_layer';
import type { Camera } from './_use-camera';

type LinkParams = { layer?: string; focus?: string };

interface Subject {
  readonly layerKey: LayerKey;
  readonly chosenId: string | undefined;
  readonly chooseLayer: (key: LayerKey) => void;
  /** Goes to a stop, an entrance or a station, by its ID. */
  readonly show: (id: string) => void;
  readonly dismiss: () => void;
}

interface Options {
  readonly goTo: Camera['goTo'];
  /** How far below the middle a chosen pin sits, to make room for its callout. */
  readonly lowerBy: number;
  readonly onShow: () => void;
}

/** What the map is about: the rider's taps decide, and so do links into it. */
export function useSubject({ goTo, lowerBy, onShow }: Options): Subject {
  const { favourites, directory } = useBus();
  const { stationAt, entrances } = useNetwork();
  const navigation = useNavigation<{
    setParams: (params: LinkParams) => void;
  }>();
  const { layer, focus } = useLocalSearchParams<LinkParams>();
  const linkedLayer = LAYER_KEYS.find((key) => key === layer);
  const [layerKey, setLayerKey] = useState(linkedLayer ?? LAYER_KEYS[0]);
  const [chosenId, setChosenId] = useState<string>();

  const show = useCallback(
    (id: string, scale?: number) => {
      const station = stationAt(id);
      const place =
        entrances.find((entrance) => entrance.id === id) ??
        favourites.find(id) ??
        directory.store.getState().stops.find(({ stopId }) => stopId === id);
      if (station) {
        // A few stations are listed some way from their doors.
        goTo(middleOf(entrancesOf(station, entrances)) ?? station, {
          scale: SCALE.station,
        });
      } else if (place) {
        goTo(place, { scale, lowerBy });
      }
      setChosenId(place && id);
      onShow();
    },
    [stationAt, entrances, favourites, directory, goTo, lowerBy, onShow]
  );

  const awaitsStopList = useStore(
    directory.store,
    ({ stops }) =>
      layer === 'stops' &&
      stops.length === 0 &&
      !!focus &&
      !favourites.find(focus)
  );

  useEffect(() => {
    if (!linkedLayer) return;
    // Cleared once followed, so that the same link works a second time.
    const timer = setTimeout(() => {
      setLayerKey(linkedLayer);
      if (awaitsStopList) return;
      show(focus ?? '', SCALE.stop);
      navigation.setParams({ layer: undefined, focus: undefined });
    });
    return () => clearTimeout(timer);
  }, [linkedLayer, focus, awaitsStopList, show, navigation]);

  return {
    layerKey,
    chosenId,
    show,
    dismiss: useCallback(() => setChosenId(undefined), []),
    chooseLayer(key) {
      setLayerKey(key);
      setChosenId(undefined);
    },
  };
}
