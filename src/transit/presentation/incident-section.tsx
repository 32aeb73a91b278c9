import type { ReactNode } from 'react';

import { Section } from '@/core/components/section';
import { Words } from '@/core/components/words';
import { AsOf } from '@/core/refresh/as-of';
import type { Feed } from '@/core/refresh/feed';
import { useReading } from '@/core/refresh/hooks';
import { flow } from '@/core/theme/flow';

import { incidentsOn } from '../domain/incidents';
import type { Incident } from '../domain/models';
import { transitText } from './en';
import { IncidentCard } from './incident-card';

const MOST_SHOWN = 12;

interface Props {
  readonly feed: Feed<readonly Incident[]>;
  /** The routes, lines and names that the screen is about. */
  readonly on: readonly string[];
}

/** A detail screen's alerts. With none it draws nothing, and claims nothing. */
export function IncidentSection({ feed, on }: Props): ReactNode {
  const { data = [], asOf } = useReading(feed);
  const incidents = incidentsOn(data, on);
  if (incidents.length === 0) return null;
  return (
    <Section title={transitText.incident.section} aside={<AsOf time={asOf} />}>
      {incidents.slice(0, MOST_SHOWN).map((incident) => (
        <IncidentCard key={incident.id} incident={incident} />
      ))}
      {incidents.length > MOST_SHOWN && (
        <Words look="note" tone="quiet" style={flow.centredText}>
          {transitText.incident.moreInTab(incidents.length - MOST_SHOWN)}
        </Words>
      )}
    </Section>
  );
}
