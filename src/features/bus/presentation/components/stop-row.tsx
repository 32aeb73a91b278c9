import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openScreen } from '@/core/components/open-screen';
import { PickRow } from '@/core/components/rows';
import { Tag } from '@/core/components/tag';
import { Words } from '@/core/components/words';
import { StarGlyph } from '@/core/favourites/star';
import { dotted, spoken } from '@/core/i18n/grammar';
import { distanceText } from '@/core/location/distance-text';
import type { Point } from '@/core/location/geo';
import { flow } from '@/core/theme/flow';
import { gap } from '@/core/theme/tokens';
import type { BusStop } from '@/transit/domain/models';
import { links } from '@/transit/presentation/links';

import { busText } from '../en';
import { useSaveableStop } from '../use-saveable-stop';

interface Props {
  readonly stop: BusStop;
  /** Where distances are measured from, if anywhere. */
  readonly from: Point | undefined;
  readonly tab: 'bus' | 'maps';
}

/** A tap toggles the favourite; the chevron opens Stop Detail. */
export const StopRow = memo(function StopRow({
  stop,
  from,
  tab,
}: Props): ReactNode {
  const { isSaved, hint, toggle } = useSaveableStop(stop);
  const number = busText.stopNumber(stop.stopId);
  const distance = from && distanceText(from, stop);

  return (
    <PickRow
      role="checkbox"
      aria-checked={isSaved}
      testID={`stop-${stop.stopId}`}
      label={spoken(
        stop.name,
        number,
        distance,
        hint,
        busText.routes(stop.routes)
      )}
      name={spoken(stop.name, number)}
      onPress={toggle}
      onDetails={() => openScreen(links.stop(tab, stop.stopId))}
    >
      <StarGlyph isSaved={isSaved} />
      <View style={flow.fill}>
        <Words look="heading">{stop.name}</Words>
        <Words look="note" tone="quiet">
          {dotted(distance, number)}
        </Words>
        {hint && (
          <Words look="note" tone="quiet">
            {hint}
          </Words>
        )}
        <View style={[flow.wrap, styles.routes]}>
          {stop.routes.map((route) => (
            <Tag key={route}>{route}</Tag>
          ))}
        </View>
      </View>
    </PickRow>
  );
});

const styles = StyleSheet.create({ routes: { paddingTop: gap.xs } });
