import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TrainFront from 'lucide-react-native/icons/train-front';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { WideButton } from '@/core/components/buttons';
import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { openScreen } from '@/core/components/open-screen';
import { Page } from '@/core/components/page';
import { Section } from '@/core/components/section';
import { TitleSlab } from '@/core/components/title-slab';
import { AS_EXTRA, useWatch } from '@/core/refresh/hooks';
import { flow } from '@/core/theme/flow';
import type { Station } from '@/transit/domain/models';
import { IncidentSection } from '@/transit/presentation/incident-section';
import { links } from '@/transit/presentation/links';

import { namesOf } from '../../../domain/stations';
import { RailBanner, RailUpdatedLine } from '../../components/rail-status';
import { TrainList } from '../../components/train-list';
import { railText } from '../../en';
import { useNetwork, useRail, useTableRefresh } from '../../rail-context';
import { useBoard } from '../../use-board';
import { EntranceSection, OutageSection } from './_access';
import { StationTitle } from './_title';

function StationDetail({ station }: { readonly station: Station }): ReactNode {
  const { trains, incidents, outages } = useRail();
  const codes = [station.code];
  useWatch(trains, { onScreen: codes });
  useWatch(outages, AS_EXTRA);
  useWatch(incidents, AS_EXTRA);
  useTableRefresh();
  const board = useBoard(station, 'detail');

  const hasDrawnTrains = useDeferredValue(true, false);

  return (
    <Page
      pullable
      header={
        <>
          <StationTitle station={station} board={board} />
          <RailBanner codes={codes} />
        </>
      }
    >
      <View style={flow.wrap}>
        <WideButton
          compact
          icon={MapPin}
          label={railText.entrance.showOnMap}
          onPress={() => openScreen(links.stationOnMap(station.code))}
        />
      </View>
      <Section
        title={railText.detail.nextTrains}
        aside={<RailUpdatedLine codes={codes} />}
      >
        <Card>
          <TrainList board={board} first />
        </Card>
      </Section>
      {hasDrawnTrains && (
        <>
          <OutageSection station={station} />
          <IncidentSection feed={incidents} on={namesOf(station)} />
          <EntranceSection station={station} />
        </>
      )}
    </Page>
  );
}

export function StationDetailScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const station = useNetwork().stationAt(code.trim().toUpperCase());
  if (station) return <StationDetail station={station} />;

  const onPress = (): void => openScreen(links.stationPicker);
  return (
    <Page header={<TitleSlab title={railText.title} parent={links.rail} />}>
      <EmptyState
        icon={MapPinOff}
        {...railText.detail.unknown}
        actions={[{ label: railText.detail.choose, icon: TrainFront, onPress }]}
      />
    </Page>
  );
}
