import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { openScreen } from '@/core/components/open-screen';
import { Shimmer } from '@/core/components/shimmer';
import { useCore } from '@/core/core-module';
import { text } from '@/core/i18n/en';
import { type Freshness, isTrouble } from '@/core/refresh/reading';
import { TROUBLE_ICONS } from '@/core/refresh/trouble-notice';
import { Elevator } from '@/transit/presentation/access-icons';
import { links } from '@/transit/presentation/links';

import { alertsText } from '../../en';
import type { Segment } from './_use-entries';

interface Props {
  readonly segment: Segment;
  readonly freshness: Freshness;
}

/** Only a live reply may say that all is clear. */
export function NoAlerts({ segment, freshness }: Props): ReactNode {
  const { pull } = useCore().refresh;
  const { clear, unknown } = alertsText;
  if (freshness === 'live') {
    return (
      <EmptyState
        icon={CircleCheck}
        title={clear.title}
        body={clear[segment]}
      />
    );
  }
  return isTrouble(freshness) ? (
    <EmptyState
      {...unknown}
      isProblem
      icon={TROUBLE_ICONS[freshness]}
      actions={[
        { label: text.action.tryAgain, icon: RefreshCw, onPress: pull },
      ]}
    />
  ) : (
    <Card>
      <Shimmer rows={3} first />
    </Card>
  );
}

export function NoStations(): ReactNode {
  const { action, ...words } = alertsText.noStations;
  const onPress = (): void => openScreen(links.stationPickerFromAlerts);
  return (
    <EmptyState
      {...words}
      icon={Elevator}
      actions={[{ label: action, icon: Plus, onPress }]}
    />
  );
}
