import type { ReactNode } from 'react';

import { Card } from '@/core/components/card';
import { Section } from '@/core/components/section';
import { useFeedData } from '@/core/refresh/hooks';
import { useBus, useSavedRoutes } from '@/features/bus';
import {
  namesOf,
  OutageRows,
  outagesByStation,
  useRail,
  useSavedStations,
} from '@/features/rail';
import { incidentsOn } from '@/transit/domain/incidents';
import { IncidentCard } from '@/transit/presentation/incident-card';

export const SEGMENTS = ['rail', 'bus', 'outages'] as const;
export type Segment = (typeof SEGMENTS)[number];

interface Entry {
  readonly key: string;
  readonly view: ReactNode;
}

/** The cards of one segment, in order. */
export function useEntries(segment: Segment): Entry[] {
  const rail = useRail();
  const bus = useBus();
  const stations = useSavedStations();
  const routes = useSavedRoutes();
  const outages = useFeedData(rail.outages) ?? [];
  const incidents =
    useFeedData((segment === 'bus' ? bus : rail).incidents) ?? [];

  if (segment === 'outages') {
    return outagesByStation(stations, outages).map((group) => ({
      key: group.station.code,
      view: (
        <Section title={group.station.shortName}>
          <Card>
            <OutageRows outages={group.outages} />
          </Card>
        </Section>
      ),
    }));
  }

  const yours = new Set(
    incidentsOn(
      incidents,
      segment === 'bus' ? routes : stations.flatMap(namesOf)
    )
  );
  return incidents.map((incident) => ({
    key: incident.id,
    view: <IncidentCard incident={incident} isYours={yours.has(incident)} />,
  }));
}
