import type { ReactNode } from 'react';

import { Section } from '@/core/components/section';
import { Words } from '@/core/components/words';
import { flow } from '@/core/theme/flow';

import type { Incident } from '../domain/models';
import { transitText } from './en';
import { IncidentCard } from './incident-card';

const MOST_SHOWN = 12;

/** A detail screen's alerts. With none it draws nothing, and claims nothing. */
export function IncidentSection({
  incidents,
}: {
  readonly incidents: readonly Incident[];
}): ReactNode {
  if (incidents.length === 0) return null;
  return (
    <Section title={transitText.incident.section}>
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
