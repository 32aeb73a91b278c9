import type { ReactNode } from 'react';

import { TitleSlab } from '@/core/components/title-slab';
import { Words } from '@/core/components/words';
import { StarButton } from '@/core/favourites/star';
import type { ShownReading } from '@/core/refresh/hooks';
import type { StopArrivals } from '@/transit/domain/models';
import { links } from '@/transit/presentation/links';

import type { FavouriteStop } from '../../../domain/saved-stop';
import { useStopChoices } from '../../bus-context';
import { StopCaption } from '../../components/stop-caption';
import { busText } from '../../en';
import { useSaveableStop } from '../../use-saveable-stop';

function StopStar({ stop }: { readonly stop: FavouriteStop }): ReactNode {
  const { isSaved, toggle } = useSaveableStop(stop);
  return <StarButton name={stop.name} isSaved={isSaved} onPress={toggle} />;
}

function StopHint({ stop }: { readonly stop: FavouriteStop }): ReactNode {
  const { hint } = useSaveableStop(stop);
  return (
    hint && (
      <Words look="note" tone="quiet">
        {hint}
      </Words>
    )
  );
}

interface Props {
  readonly stopId: string;
  /** Unknown for an unsaved stop until the stop list is at hand. */
  readonly stop: FavouriteStop | undefined;
  readonly reading: ShownReading<StopArrivals>;
}

export function StopTitle({ stopId, stop, reading }: Props): ReactNode {
  const { nickname } = useStopChoices(stopId);
  const name = stop?.name ?? (reading.data?.stopName || busText.detail.unnamed);
  return (
    <TitleSlab
      title={nickname || name}
      parent={links.bus}
      actions={stop && <StopStar stop={stop} />}
    >
      {nickname !== '' && (
        <Words look="note" tone="quiet">
          {name}
        </Words>
      )}
      {stop &&
        !reading.data?.predictions.length &&
        reading.freshness !== 'updating' && <StopHint stop={stop} />}
      <StopCaption
        asOf={reading.freshness === 'gone' ? undefined : reading.asOf}
      >
        {busText.stopNumber(stopId)}
      </StopCaption>
    </TitleSlab>
  );
}
