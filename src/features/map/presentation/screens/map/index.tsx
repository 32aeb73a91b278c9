import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SheetHandle } from '@/core/components/gestures/spring-sheet';
import { Segments } from '@/core/components/segments';
import { useTabBarSpace } from '@/core/components/tab-bar';
import { useWhereabouts } from '@/core/location/use-whereabouts';
import { flow } from '@/core/theme/flow';
import { themedStyles, useTheme } from '@/core/theme/theme';
import { gap, size } from '@/core/theme/tokens';
import { DOWNTOWN, riderInArea } from '@/transit/domain/service-area';

import { spreadPins } from '../../../domain/spread-pins';
import { mapText } from '../../en';
import type { Pin } from '../../surface/contract';
import { canDrawMap, MapSurface } from '../../surface/map-surface';
import { LAYER_KEYS } from './_layer';
import { Overlay, PIN_ABOVE_SHEET } from './_overlay';
import { ListOnly, PlaceList } from './_place-list';
import { useCamera } from './_use-camera';
import { useEntranceLayer } from './_use-entrance-layer';
import { useStopLayer } from './_use-stop-layer';
import { useSubject } from './_use-subject';

/** What shows of the resting sheet above the tab bar: its title and a row. */
const SHEET_PEEK = 180;

export function MapsTabScreen(): ReactNode {
  const styles = useStyles();
  const { isWide } = useTheme();
  const { width, height } = useWindowDimensions();
  const restingHeight = useTabBarSpace() + Math.min(SHEET_PEEK, height * 0.215);
  const left = isWide ? size.panel + gap.gutter : 0;
  const clear = {
    left,
    width: width - left,
    height: height - (isWide ? 0 : restingHeight),
  };

  const [hasMap, setHasMap] = useState(canDrawMap);
  const onFail = useCallback(() => setHasMap(false), []);
  const sheet = useRef<SheetHandle>(null);
  const onShow = useCallback(() => sheet.current?.collapse(), []);

  const whereabouts = useWhereabouts();
  const rider = riderInArea(whereabouts);
  const camera = useCamera(rider ?? DOWNTOWN);
  const { goTo, openOn } = camera;
  useEffect(() => rider && openOn(rider), [rider, openOn]);

  const lowerBy = isWide ? 0 : clear.height / 2 - PIN_ABOVE_SHEET;
  const { layerKey, chosenId, chooseLayer, show, dismiss } = useSubject({
    goTo,
    lowerBy,
    onShow,
  });
  const input = {
    hasMap,
    camera,
    chosenId,
    rider,
    isLocating: whereabouts.status === 'locating',
  };
  const layer = {
    stops: useStopLayer({ ...input, isActive: layerKey === 'stops' }),
    entrances: useEntranceLayer({
      ...input,
      isActive: layerKey === 'entrances',
      show,
    }),
  }[layerKey];

  const pins = useMemo((): Pin[] => {
    const spread = spreadPins(layer.pins, camera.view.scale);
    return rider
      ? [
          { ...rider, id: 'rider', kind: 'rider', label: mapText.you },
          ...spread,
        ]
      : spread;
  }, [layer.pins, camera.view.scale, rider]);

  const segments = (
    <Segments
      floating={hasMap}
      keys={LAYER_KEYS}
      labels={mapText.layers}
      chosen={layerKey}
      onChoose={chooseLayer}
    />
  );
  if (!hasMap) return <ListOnly layer={layer} segments={segments} />;

  return (
    <View style={[styles.screen, flow.clipped]}>
      <MapSurface
        goal={camera.goal}
        pins={pins}
        circle={layer.circle}
        rail={layer.rail}
        clear={clear}
        onMoveStart={camera.onMoveStart}
        onRest={camera.onRest}
        onPinPress={show}
        onGroundPress={dismiss}
        onFail={onFail}
      />
      <Overlay
        {...{ clear, layer, segments, goTo, lowerBy }}
        onDismiss={dismiss}
      />
      <PlaceList layer={layer} sheet={sheet} restingHeight={restingHeight} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.ground },
}));
