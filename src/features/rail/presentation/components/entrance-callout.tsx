import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalloutHeading } from '@/core/components/callout-heading';
import { openScreen } from '@/core/components/open-screen';
import { Words } from '@/core/components/words';
import { useIsFavourite } from '@/core/favourites/actions';
import { spoken } from '@/core/i18n/grammar';
import { AS_EXTRA, useWatch } from '@/core/refresh/hooks';
import { flow } from '@/core/theme/flow';
import type { Entrance, Station } from '@/transit/domain/models';
import { LineDiscs } from '@/transit/presentation/badges';
import { links } from '@/transit/presentation/links';

import { useRail } from '../rail-context';
import { describeEntrance } from './entrance-row';
import { OutageBadge } from './outage-badge';

interface Props {
  readonly entrance: Entrance;
  readonly station: Station;
}

/** What the map shows of a chosen entrance. Outages are for favourites only. */
export function EntranceCallout({ entrance, station }: Props): ReactNode {
  const { favourites, outages } = useRail();
  const isSaved = useIsFavourite(favourites, station.code);
  useWatch(outages, isSaved ? AS_EXTRA : null);
  const description = describeEntrance(entrance);

  return (
    <>
      <CalloutHeading
        title={entrance.name}
        label={spoken(entrance.name, description, station.shortName)}
        onOpen={() => openScreen(links.station('maps', station.code))}
      >
        <Words look="note" tone="quiet">
          {description}
        </Words>
      </CalloutHeading>
      {isSaved && <OutageBadge station={station} elevatorsOnly />}
      <View style={flow.wrap}>
        <Words look="control" style={styles.station}>
          {station.shortName}
        </Words>
        <LineDiscs codes={station.lineCodes} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ station: { flexGrow: 1, flexShrink: 1 } });
