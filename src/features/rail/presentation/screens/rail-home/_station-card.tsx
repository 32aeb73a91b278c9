import TrainFront from 'lucide-react-native/icons/train-front';
import { memo, type ReactNode } from 'react';

import { Remark } from '@/core/components/notice';
import { openScreen } from '@/core/components/open-screen';
import { Words } from '@/core/components/words';
import { FavouriteCard } from '@/core/favourites/favourite-card';
import type { Station } from '@/transit/domain/models';
import { links } from '@/transit/presentation/links';

import type { FavouriteStation } from '../../../data/rail-module';
import { OutageBadge } from '../../components/outage-badge';
import { EstimateCaption, TrainList } from '../../components/train-list';
import { railText } from '../../en';
import { useNetwork, useRail } from '../../rail-context';
import { useBoard } from '../../use-board';

interface Props {
  readonly favourite: FavouriteStation;
}

interface FrameProps extends Props {
  readonly name: string;
  readonly caption?: ReactNode;
  readonly children: ReactNode;
}

function Frame({ favourite, name, caption, children }: FrameProps): ReactNode {
  return (
    <FavouriteCard
      favourites={useRail().favourites}
      item={favourite}
      icon={TrainFront}
      name={name}
      label={name}
      onOpen={() => openScreen(links.station('rail', favourite.stationCode))}
      heading={
        <>
          <Words look="heading">{name}</Words>
          {caption}
        </>
      }
    >
      {children}
    </FavouriteCard>
  );
}

function Known({
  favourite,
  station,
}: Props & { readonly station: Station }): ReactNode {
  const board = useBoard(station, 'card');
  return (
    <Frame
      favourite={favourite}
      name={station.shortName}
      caption={<EstimateCaption board={board} />}
    >
      <OutageBadge station={station} />
      <TrainList board={board} />
    </Frame>
  );
}

export const StationCard = memo(function StationCard({
  favourite,
}: Props): ReactNode {
  const station = useNetwork().stationAt(favourite.stationCode);
  return station ? (
    <Known favourite={favourite} station={station} />
  ) : (
    <Frame
      favourite={favourite}
      name={railText.unlisted.name(favourite.stationCode)}
    >
      <Remark>{railText.unlisted.remark}</Remark>
    </Frame>
  );
});
