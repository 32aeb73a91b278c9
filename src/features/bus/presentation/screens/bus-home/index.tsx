import BusFront from 'lucide-react-native/icons/bus-front';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback } from 'react';

import { RoundButton } from '@/core/components/buttons';
import { EmptyState } from '@/core/components/empty-state';
import { openScreen } from '@/core/components/open-screen';
import { TitleSlab } from '@/core/components/title-slab';
import { useFavourites } from '@/core/favourites/actions';
import { FavouritesPage } from '@/core/favourites/favourites-page';
import { useCardsInView } from '@/core/favourites/use-cards-in-view';
import { AS_EXTRA, useSummary, useWatch } from '@/core/refresh/hooks';
import { isTrouble } from '@/core/refresh/reading';
import { TroubleNotice } from '@/core/refresh/trouble-notice';
import { UpdatedLine } from '@/core/refresh/updated-line';
import { links } from '@/transit/presentation/links';

import type { FavouriteStop } from '../../../domain/saved-stop';
import { useBus } from '../../bus-context';
import { busText } from '../../en';
import { StopCard } from './_stop-card';

const openNearby = (): void => openScreen(links.nearbyStops);
const openMap = (): void => openScreen(links.stopMap);

export function BusHomeScreen(): ReactNode {
  const { favourites, arrivals, incidents } = useBus();
  const stops = useFavourites(favourites);
  const hasStops = stops.length > 0;
  const [watch, probe] = useCardsInView(stops.map(favourites.idOf));
  useWatch(arrivals, watch);
  useWatch(incidents, hasStops ? AS_EXTRA : null);
  const summary = useSummary(arrivals, watch.onScreen);
  const hasBanner = isTrouble(summary);

  const renderCard = useCallback(
    (stop: FavouriteStop) => <StopCard stop={stop} namesTrouble={!hasBanner} />,
    [hasBanner]
  );

  const header = hasStops ? (
    <>
      <TitleSlab
        title={busText.title}
        actions={
          <>
            <RoundButton
              icon={MapIcon}
              label={busText.stopMap}
              onPress={openMap}
            />
            <RoundButton
              icon={Plus}
              tone="brand"
              label={busText.addStop}
              onPress={openNearby}
            />
          </>
        }
      >
        <UpdatedLine feed={arrivals} keys={watch.onScreen} />
      </TitleSlab>
      <TroubleNotice state={summary} offlineText={busText.offline} />
    </>
  ) : (
    <TitleSlab title={busText.title} />
  );

  const empty = (
    <EmptyState
      icon={BusFront}
      title={busText.empty.title}
      body={busText.empty.body}
      actions={[
        { label: busText.empty.nearby, icon: LocateFixed, onPress: openNearby },
        { label: busText.empty.map, icon: MapIcon, onPress: openMap },
      ]}
    />
  );

  return (
    <FavouritesPage {...{ favourites, header, empty, renderCard, probe }} />
  );
}
