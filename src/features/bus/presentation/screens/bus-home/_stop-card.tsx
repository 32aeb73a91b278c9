import BusFront from 'lucide-react-native/icons/bus-front';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCountsAsDisplayed } from '@/core/activity/hooks';
import { Ruled } from '@/core/components/card';
import { openScreen } from '@/core/components/open-screen';
import { Words } from '@/core/components/words';
import { FavouriteCard } from '@/core/favourites/favourite-card';
import { spoken } from '@/core/i18n/grammar';
import { useFreshness, useReading } from '@/core/refresh/hooks';
import { isTrouble } from '@/core/refresh/reading';
import { TroubleNotice } from '@/core/refresh/trouble-notice';
import { gap } from '@/core/theme/tokens';
import { links } from '@/transit/presentation/links';

import { type FavouriteStop, shownRoutes } from '../../../domain/saved-stop';
import { useBus, useStopChoices } from '../../bus-context';
import { ArrivalList } from '../../components/arrival-list';
import { RetiredActions } from '../../components/retired-actions';
import { RouteAlerts } from '../../components/route-alerts';
import { StopCaption, useStopHint } from '../../components/stop-caption';
import { busText } from '../../en';

interface Props {
  readonly stop: FavouriteStop;
  /** False while the page's banner names the cause for every card. */
  readonly namesTrouble: boolean;
}

/** The one part of a card that new times redraw. */
function Times({ stopId }: { readonly stopId: string }): ReactNode {
  const reading = useReading(useBus().arrivals, stopId);
  const { hiddenRoutes } = useStopChoices(stopId);
  return <ArrivalList reading={reading} hiddenRoutes={hiddenRoutes} />;
}

export const StopCard = memo(function StopCard({
  stop,
  namesTrouble,
}: Props): ReactNode {
  const { favourites, arrivals } = useBus();
  const { nickname, hiddenRoutes } = useStopChoices(stop.stopId);
  const reading = useFreshness(arrivals, stop.stopId);
  const hint = useStopHint(stop);
  const routes = shownRoutes(stop.routes, { hiddenRoutes });
  const hiddenCount = stop.routes.length - routes.length;
  const isRetired = reading.freshness === 'gone';
  const hasRows = useStore(
    arrivals.store,
    () =>
      arrivals
        .data(stop.stopId)
        ?.predictions.some((bus) => !hiddenRoutes.includes(bus.routeId)) ??
      false
  );
  const number = busText.stopNumber(stop.stopId);
  const notes = [nickname && stop.name, !hasRows && stop.twin && hint];
  useCountsAsDisplayed(hasRows && reading.freshness === 'live');

  return (
    <FavouriteCard
      favourites={favourites}
      item={stop}
      icon={BusFront}
      name={nickname || stop.name}
      label={spoken(nickname || stop.name, ...notes, number)}
      onOpen={() => openScreen(links.stop('bus', stop.stopId))}
      heading={
        <>
          <Words look="heading">{nickname || stop.name}</Words>
          {notes.filter(Boolean).map((note, index) => (
            <Words key={index} look="note" tone="quiet">
              {note}
            </Words>
          ))}
          <StopCaption asOf={isRetired ? undefined : reading.asOf}>
            {number}
          </StopCaption>
        </>
      }
    >
      <Times stopId={stop.stopId} />
      {namesTrouble && isTrouble(reading.freshness) && (
        <View style={styles.trouble}>
          <TroubleNotice
            state={reading.freshness}
            offlineText={busText.noAnswer}
          />
        </View>
      )}
      {isRetired ? (
        <RetiredActions stop={stop} />
      ) : (
        <RouteAlerts routes={routes} />
      )}
      {hiddenCount > 0 && !isRetired && (
        <Ruled style={styles.footer}>
          <Words look="note" tone="quiet">
            {busText.hiddenRoutes(hiddenCount)}
          </Words>
        </Ruled>
      )}
    </FavouriteCard>
  );
});

const styles = StyleSheet.create({
  trouble: { paddingTop: gap.xs, paddingBottom: gap.s },
  footer: { paddingVertical: gap.s },
});
