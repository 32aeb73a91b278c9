import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Shimmer } from '@/core/components/shimmer';
import { useCore } from '@/core/core-module';
import { text } from '@/core/i18n/en';
import { useReading } from '@/core/refresh/hooks';
import { isTrouble } from '@/core/refresh/reading';
import { TROUBLE_ICONS, TroubleNotice } from '@/core/refresh/trouble-notice';

import { useBus } from '../bus-context';
import { busText } from '../en';

/** Stands in for a list of stops until the first stop list has come. */
export function StopListPending({
  compact = false,
}: {
  readonly compact?: boolean;
}): ReactNode {
  const { freshness } = useReading(useBus().directory.list);
  const { pull } = useCore().refresh;
  const { offline, body } = busText.nearby.listMissing;

  if (!isTrouble(freshness)) {
    const shimmer = <Shimmer rows={5} first />;
    return compact ? shimmer : <Card>{shimmer}</Card>;
  }
  return compact ? (
    <TroubleNotice state={freshness} offlineText={`${offline}. ${body}`} />
  ) : (
    <EmptyState
      isProblem
      icon={TROUBLE_ICONS[freshness]}
      title={freshness === 'offline' ? offline : text.trouble.unavailable}
      body={body}
      actions={[
        { label: text.action.tryAgain, icon: RefreshCw, onPress: pull },
      ]}
    />
  );
}
