import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Remark } from '@/core/components/notice';
import { Shimmer } from '@/core/components/shimmer';
import type { ShownReading } from '@/core/refresh/hooks';
import type { StopArrivals } from '@/transit/domain/models';

import { arrivalRows } from '../../domain/arrival-rows';
import { busText } from '../en';
import { ArrivalLine } from './arrival-line';

interface NoArrivalsProps {
  readonly reading: ShownReading<StopArrivals>;
  readonly first?: boolean;
}

/** Why a stop has no bus to show. */
export function NoArrivals({
  reading: { data, freshness },
  first,
}: NoArrivalsProps): ReactNode {
  const { arrival, retired } = busText;
  if (freshness === 'updating')
    return <Shimmer rows={data ? 1 : 2} first={first} />;
  if (freshness === 'gone') {
    return (
      <Remark icon={MapPinOff} first={first}>
        {retired.notice}
      </Remark>
    );
  }
  const live = data?.predictions.length ? arrival.noneShown : arrival.none;
  const failed = data ? arrival.noneThen : arrival.notYet;
  return (
    <Remark icon={Clock} first={first}>
      {freshness === 'live' ? live : failed}
    </Remark>
  );
}

interface Props {
  readonly reading: ShownReading<StopArrivals>;
  readonly hiddenRoutes?: readonly string[];
  readonly mostRows?: number;
}

export function ArrivalList({
  reading,
  hiddenRoutes,
  mostRows,
}: Props): ReactNode {
  const rows = arrivalRows(reading.data?.predictions ?? [], hiddenRoutes);
  if (rows.length === 0 || reading.freshness === 'gone')
    return <NoArrivals reading={reading} />;
  return (
    <View role="list">
      {rows.slice(0, mostRows).map((row) => (
        <ArrivalLine
          key={`${row.routeId} ${row.directionText}`}
          {...row}
          asOf={reading.asOf}
        />
      ))}
    </View>
  );
}
