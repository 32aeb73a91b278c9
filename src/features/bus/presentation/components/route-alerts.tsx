import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/core/components/glyph';
import { Tappable } from '@/core/components/tappable';
import { Words } from '@/core/components/words';
import { text } from '@/core/i18n/en';
import { useReading } from '@/core/refresh/hooks';
import { flow } from '@/core/theme/flow';
import { themedStyles } from '@/core/theme/theme';
import { gap, radius, size } from '@/core/theme/tokens';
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
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const { line, untyped } = transitText.incident;
  const named = incident.affected.filter((route) => routes.includes(route));
  const summary = line(
    asOf ? [...named, text.time.asOf(asOf)] : named,
    isOpen ? incident.type || untyped : incident.description
  );

  return (
    <View style={styles.alert}>
      <Tappable
        label={summary}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={[flow.row, styles.line]}
      >
        <Glyph icon={TriangleAlert} tone="caution" />
        <Words
          look="noteStrong"
          tone="caution"
          numberOfLines={1}
          style={flow.fill}
        >
          {summary}
        </Words>
        <Glyph
          icon={isOpen ? ChevronUp : ChevronDown}
          tone="caution"
          step="xs"
        />
      </Tappable>
      {isOpen && (
        <LinkedText style={styles.whole}>{incident.description}</LinkedText>
      )}
    </View>
  );
}

/** One line for each alert on these routes. A tap opens it in full. */
export function RouteAlerts({ routes }: Props): ReactNode {
  const styles = useStyles();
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
        <Words look="noteStrong" tone="caution">
          {transitText.incident.more(unlisted)}
        </Words>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  alerts: { gap: gap.s, paddingBottom: gap.s },
  alert: { borderRadius: radius.slab, backgroundColor: colours.cautionFill },
  line: { gap: gap.s, minHeight: size.touch, paddingHorizontal: gap.m },
  whole: { paddingHorizontal: gap.m, paddingBottom: gap.m },
}));
