import Plus from 'lucide-react-native/icons/plus';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactNode } from 'react';

import { type Action, RoundButton } from '@/core/components/buttons';
import { EmptyState } from '@/core/components/empty-state';
import { openScreen } from '@/core/components/open-screen';
import { TitleSlab } from '@/core/components/title-slab';
import { useFavourites } from '@/core/favourites/actions';
import { FavouritesPage } from '@/core/favourites/favourites-page';
import { AS_EXTRA, useWatch } from '@/core/refresh/hooks';
import { links } from '@/transit/presentation/links';

import type { FavouriteStation } from '../../../data/rail-module';
import { RailBanner, RailUpdatedLine } from '../../components/rail-status';
import { railText } from '../../en';
import { useRail, useSavedStations, useTableRefresh } from '../../rail-context';
import { StationCard } from './_station-card';

const addStation: Action = {
  label: railText.addStation,
  icon: Plus,
  onPress: () => openScreen(links.stationPicker),
};

const renderCard = (favourite: FavouriteStation): ReactNode => (
  <StationCard favourite={favourite} />
);

export function RailHomeScreen(): ReactNode {
  const { favourites, trains, outages } = useRail();
  const hasCards = useFavourites(favourites).length > 0;
  const codes = useSavedStations().map(({ code }) => code);
  useWatch(trains, { onScreen: codes });
  useWatch(outages, hasCards ? AS_EXTRA : null);
  useTableRefresh({ wanted: hasCards });

  return (
    <FavouritesPage
      favourites={favourites}
      renderCard={renderCard}
      empty={
        <EmptyState
          icon={TrainFront}
          {...railText.empty}
          actions={[addStation]}
        />
      }
      header={
        <>
          <TitleSlab
            title={railText.title}
            actions={hasCards && <RoundButton {...addStation} tone="brand" />}
          >
            {hasCards && <RailUpdatedLine codes={codes} />}
          </TitleSlab>
          <RailBanner codes={codes} />
        </>
      }
    />
  );
}
