import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Glyph } from '@/core/components/glyph';
import { Notice } from '@/core/components/notice';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { dotted } from '@/core/i18n/grammar';
import { WHOLE } from '@/core/refresh/feed';
import { useReading } from '@/core/refresh/hooks';
import { flow } from '@/core/theme/flow';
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
  const { outages } = useRail();
  const { data = [], asOf } = useReading(outages);
  const hasFailed = useStore(outages.store, (all) => all.get(WHOLE)?.hasFailed);
  const out = outagesAt(station, data);
  const elevators = out.filter(isElevator).length;
  const badge = railText.outage.badge(
    elevators,
    elevatorsOnly ? 0 : out.length - elevators
  );

  if (!badge && !hasFailed) return null;

  return (
    <View style={styles.badge}>
      {badge ? (
        <Notice tone="danger" icon={elevators > 0 ? Elevator : Escalator}>
          {dotted(badge, asOf && text.time.asOf(asOf))}
        </Notice>
      ) : (
        <View style={flow.tightRow}>
          <Glyph icon={Elevator} tone="quiet" step="xs" />
          <Words look="note" tone="quiet" style={flow.fill}>
            {railText.outage.unavailable}
          </Words>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingBottom: gap.s + gap.hair },
});
