import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ruled } from '@/core/components/card';
import { Notice } from '@/core/components/notice';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { AsOf } from '@/core/refresh/as-of';
import { flow } from '@/core/theme/flow';
import { gap } from '@/core/theme/tokens';
import { ArrivalLine, WAIT_STEPS, WaitChip } from '@/features/bus';
import { TrainLine, useNetwork } from '@/features/rail';
import { LINE_CODES } from '@/transit/domain/models';
import { Elevator } from '@/transit/presentation/access-icons';
import { LineDiscs } from '@/transit/presentation/badges';
import { PinFace } from '@/transit/presentation/pin-face';
import { PIN_LOOKS } from '@/transit/presentation/pin-looks';

import { type Picture, sampleText } from './en';

const [red, orange, green] = sampleText.trains;
const TRAIN = {
  group: '1',
  service: 'regular',
  cars: '8',
  toward: [],
  status: 'minutes',
  minutes: 4,
} as const;
const BUS = { ...sampleText.bus, next: 2, later: [11, 30] };

function Rows({ children }: { readonly children: ReactNode }): ReactNode {
  return (
    <View>
      <View role="list">{children}</View>
      <Ruled />
    </View>
  );
}

function LineEnds(): ReactNode {
  const { runs, stationAt } = useNetwork();
  const nameAt = (code?: string): string => stationAt(code)?.shortName ?? '';
  return LINE_CODES.map((line) => {
    const own = runs.filter((run) => run.line === line);
    return (
      <View key={line} style={flow.row}>
        <View>
          <LineDiscs codes={[line]} />
        </View>
        <Words look="noteStrong" style={flow.fill}>
          {sampleText.ends(
            nameAt(own[0]?.platforms[0]),
            own.map((run) => nameAt(run.platforms.at(-1)))
          )}
        </Words>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  pin: { width: PIN_LOOKS.savedStop.size, height: PIN_LOOKS.savedStop.size },
  waits: { gap: gap.s },
});

/** Help is illustrated with the app's own components. */
export const PICTURES: Readonly<Record<Picture, ReactNode>> = {
  trains: (
    <Rows>
      <TrainLine {...TRAIN} line="RD" destination={red} status="boarding" />
      <TrainLine
        {...TRAIN}
        line="OR"
        destination={orange}
        status="arriving"
        cars="6"
      />
      <TrainLine {...TRAIN} line="GR" destination={green} />
    </Rows>
  ),
  estimate: (
    <Rows>
      <TrainLine {...TRAIN} line="RD" destination={red} isEstimated />
    </Rows>
  ),
  lines: <LineEnds />,
  bus: (
    <Rows>
      <ArrivalLine {...BUS} />
    </Rows>
  ),
  oldBus: (
    <>
      <AsOf time={sampleText.asOf} />
      <Rows>
        <ArrivalLine {...BUS} asOf={sampleText.asOf} />
      </Rows>
    </>
  ),
  waits: (
    <View style={[flow.wrap, styles.waits]}>
      {WAIT_STEPS.map(({ from }) => (
        <WaitChip key={from} minutes={from} />
      ))}
      <WaitChip minutes={7} isOld />
    </View>
  ),
  alert: (
    <Notice tone="caution" icon={TriangleAlert}>
      {sampleText.alert}
    </Notice>
  ),
  outage: (
    <Notice tone="danger" icon={Elevator}>
      {sampleText.outage}
    </Notice>
  ),
  paused: (
    <Notice tone="quiet" icon={BatteryMedium}>
      {text.paused.sentence}
    </Notice>
  ),
  pins: sampleText.pins.map(([kind, name]) => (
    <View key={kind} style={flow.row}>
      <View style={[flow.centre, styles.pin]}>
        <PinFace kind={kind} />
      </View>
      <Words look="strong" style={flow.fill}>
        {name}
      </Words>
    </View>
  )),
};
