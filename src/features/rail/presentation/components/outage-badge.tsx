import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/core/components/notice';
import { text } from '@/core/i18n/en';
import { dotted } from '@/core/i18n/grammar';
import { useReading } from '@/core/refresh/hooks';
import { isTrouble } from '@/core/refresh/reading';
import { gap } from '@/core/theme/tokens';
import type { Station } from '@/transit/domain/models';
import { Elevator, Escalator } from '@/transit/presentation/access-icons';

import { isElevator, outagesAt } from '../../domain/outages';
import { railText } from '../en';
import { useRail } from '../rail-context';

interface Props {
  readonly station: Station;
  readonly elevatorsOnly?: boolean;
}

/** Says what is out. A failed feed never reads as all clear. */
export function OutageBadge({
  station,
  elevatorsOnly = false,
}: Props): ReactNode {
  const { data = [], freshness, asOf } = useReading(useRail().outages);
  const out = outagesAt(station, data);
  const elevators = out.filter(isElevator).length;
  const badge = railText.outage.badge(
    elevators,
    elevatorsOnly ? 0 : out.length - elevators
  );
  const hasFailed = isTrouble(freshness);
  if (!badge && !hasFailed) return null;

  return (
    <View style={styles.badge}>
      {badge ? (
        <Notice tone="danger" icon={elevators > 0 ? Elevator : Escalator}>
          {dotted(badge, hasFailed && asOf && text.time.asOf(asOf))}
        </Notice>
      ) : (
        <Notice tone="quiet" icon={Elevator}>
          {railText.outage.unavailable}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingBottom: gap.s + gap.hair },
});
