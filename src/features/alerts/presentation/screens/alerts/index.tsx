import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCountsAsDisplayed } from '@/core/activity/hooks';
import { ListPage } from '@/core/components/list-page';
import { Segments } from '@/core/components/segments';
import { TitleSlab } from '@/core/components/title-slab';
import { AsOf } from '@/core/refresh/as-of';
import { type Feed, WHOLE } from '@/core/refresh/feed';
import { AS_CONTENT, useReading, useWatch } from '@/core/refresh/hooks';
import { TroubleNotice } from '@/core/refresh/trouble-notice';
import { UpdatedLine } from '@/core/refresh/updated-line';
import { gap, type } from '@/core/theme/tokens';
import { useBus } from '@/features/bus';
import { CoverageNote, useRail, useSavedStations } from '@/features/rail';

import { alertsText } from '../../en';
import { NoAlerts, NoStations } from './_nothing';
import { type Segment, SEGMENTS, useEntries } from './_use-entries';

export function AlertsScreen(): ReactNode {
  const rail = useRail();
  const bus = useBus();
  const [segment, setSegment] = useState<Segment>('rail');
  const stations = useSavedStations();
  const feed: Feed<unknown> = {
    rail: rail.incidents,
    bus: bus.incidents,
    outages: rail.outages,
  }[segment];
  const needsStations = segment === 'outages' && stations.length === 0;

  useWatch(feed, needsStations ? null : AS_CONTENT);
  const { freshness, asOf } = useReading(feed);
  const entries = useEntries(segment);
  const hasEntries = entries.length > 0;
  useCountsAsDisplayed(hasEntries && freshness === 'live');

  return (
    <ListPage
      pullable
      header={
        <>
          <TitleSlab title={alertsText.title}>
            <View style={styles.status}>
              <UpdatedLine feed={feed} keys={needsStations ? [] : [WHOLE]} />
              {hasEntries && <AsOf time={asOf} />}
            </View>
          </TitleSlab>
          <Segments
            keys={SEGMENTS}
            labels={alertsText.segments}
            chosen={segment}
            onChoose={setSegment}
          />
          {!needsStations && (
            <TroubleNotice
              state={freshness}
              offlineText={hasEntries ? alertsText.offline : undefined}
            />
          )}
        </>
      }
      subject={segment}
      items={entries}
      keyOf={(entry) => entry.key}
      renderItem={(entry) => <View style={styles.entry}>{entry.view}</View>}
      footer={
        segment === 'outages' ? <CoverageNote stations={stations} /> : null
      }
      empty={
        needsStations ? (
          <NoStations />
        ) : (
          <NoAlerts segment={segment} freshness={freshness} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: gap.s,
    minHeight: type.note.lineHeight,
  },
  entry: { paddingBottom: gap.m },
});
