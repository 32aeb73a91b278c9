import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDayAndTime, useTicking } from '@/core/activity/hooks';
import { Card } from '@/core/components/card';
import { Glyph } from '@/core/components/glyph';
import { Tag } from '@/core/components/tag';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { flow } from '@/core/theme/flow';
import { gap } from '@/core/theme/tokens';
import { HOUR, MINUTE } from '@/core/time/units';

import { type Incident, isLineCode } from '../domain/models';
import { LineDiscs, RouteBadge } from './badges';
import { transitText } from './en';
import { LinkedText } from './linked-text';

function UpdateTime({ at }: { readonly at: number }): ReactNode {
  const dayAndTime = useDayAndTime(at);
  const recently = useTicking(() => {
    const age = Date.now() - at;
    if (age < -MINUTE || age >= HOUR) return undefined;
    return age < MINUTE
      ? text.time.justNow
      : text.time.minutesAgo(Math.floor(age / MINUTE));
  });
  return (
    <Words look="note" tone="quiet">
      {recently ?? dayAndTime}
    </Words>
  );
}

function Affected({ mode, affected }: Incident): ReactNode {
  if (mode === 'bus') {
    return affected.map((route) => <RouteBadge key={route} route={route} />);
  }
  const lines = affected.filter(isLineCode);
  const places = affected.filter((name) => !isLineCode(name));
  return (
    <>
      {lines.length > 0 && <LineDiscs codes={lines} />}
      {places.map((place) => (
        <Tag key={place}>{place}</Tag>
      ))}
    </>
  );
}

interface Props {
  readonly incident: Incident;
  /** It touches one of the rider's saved stations or routes. */
  readonly isYours?: boolean;
}

export const IncidentCard = memo(function IncidentCard({
  incident,
  isYours,
}: Props): ReactNode {
  return (
    <Card padded testID="incident">
      <View style={styles.top}>
        <Affected {...incident} />
        <Words look="heading" style={styles.type}>
          {incident.type || transitText.incident.untyped}
        </Words>
        {incident.updatedAt !== null && (
          <UpdateTime at={Date.parse(incident.updatedAt)} />
        )}
      </View>
      <LinkedText>{incident.description}</LinkedText>
      {isYours && (
        <View style={flow.tightRow}>
          <Glyph icon={Star} tone="brandInk" step="xs" solid />
          <Words look="noteStrong" tone="brandInk" style={flow.fill}>
            {transitText.incident.yours[incident.mode]}
          </Words>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gap.s,
  },
  type: { flexGrow: 1, flexShrink: 1 },
});
