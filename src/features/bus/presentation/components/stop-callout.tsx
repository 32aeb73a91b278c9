import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WideButton } from '@/core/components/buttons';
import { CalloutHeading } from '@/core/components/callout-heading';
import { openScreen } from '@/core/components/open-screen';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { dotted, spoken } from '@/core/i18n/grammar';
import { useReading, useWatch } from '@/core/refresh/hooks';
import { TroubleNotice } from '@/core/refresh/trouble-notice';
import { flow } from '@/core/theme/flow';
import { useTheme } from '@/core/theme/theme';
import { gap } from '@/core/theme/tokens';
import type { BusStop } from '@/transit/domain/models';
import { links } from '@/transit/presentation/links';

import { useBus } from '../bus-context';
import { busText } from '../en';
import { useSaveableStop } from '../use-saveable-stop';
import { ArrivalList } from './arrival-list';
import { StopCaption } from './stop-caption';

/** What the map shows of a chosen stop. */
export function StopCallout({ stop }: { readonly stop: BusStop }): ReactNode {
  const { arrivals } = useBus();
  const { isSaved, hint, toggle } = useSaveableStop(stop);
  useWatch(arrivals, { onScreen: [stop.stopId] });
  const reading = useReading(arrivals, stop.stopId);
  const { isCramped } = useTheme();
  const number = busText.stopNumber(stop.stopId);

  return (
    <>
      <CalloutHeading
        title={stop.name}
        label={spoken(stop.name, number, hint)}
        onOpen={() => openScreen(links.stop('maps', stop.stopId))}
      >
        <StopCaption asOf={reading.asOf}>
          {dotted(number, busText.routeCount(stop.routes.length))}
        </StopCaption>
        {hint && !reading.data?.predictions.length && (
          <Words look="note" tone="quiet">
            {hint}
          </Words>
        )}
      </CalloutHeading>
      <View style={[flow.tightStack, isCramped && styles.buttonFirst]}>
        <ArrivalList reading={reading} mostRows={isCramped ? 1 : 2} />
        <TroubleNotice state={reading.freshness} />
        <WideButton
          label={isSaved ? text.favourites.remove : text.favourites.add}
          icon={isSaved ? StarOff : Star}
          fill={isSaved ? 'wash' : 'brand'}
          onPress={toggle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttonFirst: { flexDirection: 'column-reverse', gap: 0, marginTop: -gap.xs },
});
