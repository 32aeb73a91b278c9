import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/core/components/notice';
import { Tappable } from '@/core/components/tappable';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { useReading } from '@/core/refresh/hooks';
import { gap, size } from '@/core/theme/tokens';
import { incidentsOn } from '@/transit/domain/incidents';
import type { Incident } from '@/transit/domain/models';
import { transitText } from '@/transit/presentation/en';
import { LinkedText } from '@/transit/presentation/linked-text';

import { useBus } from '../bus-context';

const LINES_ON_A_CARD = 2;

interface Props {
  readonly routes: readonly string[];
}

interface LineProps extends Props {
  readonly incident: Incident;
  readonly asOf: string | undefined;
}

function AlertLine({ incident, routes, asOf }: LineProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { line, untyped } = transitText.incident;
  const named = incident.affected.filter((route) => routes.includes(route));
  const summary = line(
    asOf ? [...named, text.time.asOf(asOf)] : named,
    isOpen ? incident.type || untyped : incident.description
  );

  return (
    <>
      <Tappable
        label={summary}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.line}
      >
        <Notice tone="caution" icon={TriangleAlert} lines={1}>
          {summary}
        </Notice>
      </Tappable>
      {isOpen && (
        <LinkedText style={styles.below}>{incident.description}</LinkedText>
      )}
    </>
  );
}

/** One line for each alert on these routes. A tap opens it in full. */
export function RouteAlerts({ routes }: Props): ReactNode {
  const { data = [], asOf } = useReading(useBus().incidents);
  const incidents = incidentsOn(data, routes);
  const unlisted = incidents.length - LINES_ON_A_CARD;
  if (incidents.length === 0) return null;
  return (
    <View style={styles.alerts}>
      {incidents.slice(0, LINES_ON_A_CARD).map((incident) => (
        <AlertLine key={incident.id} {...{ incident, routes, asOf }} />
      ))}
      {unlisted > 0 && (
        <Words look="noteStrong" tone="caution" style={styles.below}>
          {transitText.incident.more(unlisted)}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { paddingBottom: gap.xs },
  line: { minHeight: size.touch, paddingVertical: gap.xs },
  below: { padding: gap.xs },
});
