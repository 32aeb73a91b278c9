import type { ReactNode } from 'react';

import { CalloutHeading } from '@/core/components/callout-heading';
import { openScreen } from '@/core/components/open-screen';
import { Words } from '@/core/components/words';
import { useIsFavourite } from '@/core/favourites/actions';
import { spoken } from '@/core/i18n/grammar';
import { AS_EXTRA, useWatch } from '@/core/refresh/hooks';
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
  const notes = [
    describeEntrance(entrance, station.shortName),
    entrance.description,
  ].filter(Boolean);

  return (
    <>
      <CalloutHeading
        title={entrance.name}
        label={spoken(entrance.name, ...notes)}
        onOpen={() => openScreen(links.station('maps', station.code))}
      >
        {notes.map((note, index) => (
          <Words key={index} look="note" tone="quiet">
            {note}
          </Words>
        ))}
      </CalloutHeading>
      {isSaved && <OutageBadge station={station} elevatorsOnly />}
      <LineDiscs codes={station.lineCodes} />
    </>
  );
}
