import { useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { RoundButton, WideButton } from '@/core/components/buttons';
import { CardSlice } from '@/core/components/card';
import { DemoTag } from '@/core/components/demo-tag';
import { SearchField } from '@/core/components/fields';
import { ListPage } from '@/core/components/list-page';
import { Notice } from '@/core/components/notice';
import { openScreen } from '@/core/components/open-screen';
import { TitleSlab } from '@/core/components/title-slab';
import { Words } from '@/core/components/words';
import { nearestFirst } from '@/core/location/geo';
import { openLocationSettings } from '@/core/location/open-settings';
import { useWhereabouts } from '@/core/location/use-whereabouts';
import { useFeedData } from '@/core/refresh/hooks';
import { flow } from '@/core/theme/flow';
import {
  DOWNTOWN,
  HALF_MILE_M,
  riderInArea,
} from '@/transit/domain/service-area';
import { links } from '@/transit/presentation/links';

import { searchStops } from '../../../domain/stop-search';
import { useBus, useStops } from '../../bus-context';
import { StopRow } from '../../components/stop-row';
import { busText } from '../../en';
import { NoStops } from './_no-stops';

const { nearby } = busText;

export function NearbyScreen(): ReactNode {
  const { favourites, directory } = useBus();
  const { near = '' } = useLocalSearchParams<{ near?: string }>();
  const [oldStop] = useState(() => favourites.find(near));
  const [isDowntown, setDowntown] = useState(false);
  const [typed, setTyped] = useState('');
  const whereabouts = useWhereabouts({ mayAsk: !oldStop });
  const stops = useStops();
  const hasList = useFeedData(directory.list) !== undefined;

  const fix = whereabouts.status === 'found' ? whereabouts : undefined;
  const rider = riderInArea(whereabouts);
  const around = isDowntown ? 'downtown' : oldStop ? 'saved' : 'rider';
  const origin = { downtown: DOWNTOWN, saved: oldStop, rider }[around];
  const from = isDowntown ? undefined : origin;
  const query = typed.trim();

  const listed = useMemo(() => {
    if (!hasList) return [];
    if (query) return searchStops(stops, query, origin ?? DOWNTOWN);
    return origin ? nearestFirst(stops, origin, HALF_MILE_M) : [];
  }, [hasList, stops, query, origin]);

  const tally = query ? nearby.found : origin && nearby.around[around];
  const caption = tally
    ? hasList && tally(listed.length)
    : whereabouts.status === 'locating' && nearby.locating;

  const header = (
    <>
      <TitleSlab
        title={nearby.title}
        parent={links.bus}
        actions={
          <RoundButton
            icon={MapIcon}
            label={busText.stopMap}
            onPress={() => openScreen(links.stopMap)}
          />
        }
      >
        <View style={flow.wrap}>
          {caption && (
            <Words look="note" tone="quiet">
              {caption}
            </Words>
          )}
          <DemoTag />
        </View>
      </TitleSlab>
      <SearchField label={nearby.search} value={typed} onChange={setTyped} />
      {around === 'rider' && rider && fix?.isApproximate && !query && (
        <>
          <Notice tone="caution">{nearby.approximate}</Notice>
          <View style={flow.wrap}>
            <WideButton
              compact
              icon={Settings}
              label={nearby.usePrecise}
              onPress={() => openLocationSettings('app')}
            />
          </View>
        </>
      )}
    </>
  );

  return (
    <ListPage
      header={header}
      subject={query}
      items={listed}
      renderItem={(stop, index) => (
        <CardSlice index={index} count={listed.length}>
          <StopRow stop={stop} from={from} tab="bus" />
        </CardSlice>
      )}
      keyOf={(stop) => stop.stopId}
      empty={
        <NoStops
          reason={
            query
              ? 'noMatch'
              : origin
                ? 'noneNear'
                : fix
                  ? 'outside'
                  : whereabouts.status
          }
          hasList={hasList}
          onShowDowntown={() => setDowntown(true)}
        />
      }
    />
  );
}
