import * as z from 'zod/mini';

import { type Incident, isLineCode, type Outage } from '../../domain/models';
import { baseRoutes, routeList } from './bus-replies';
import { withNewYorkOffset } from './new-york-time';
import { recasePlaceName } from './place-names';
import { needed, rowsReader, spare } from './wire';

const incidentRow = z.object({
  IncidentID: spare,
  IncidentType: spare,
  Description: needed,
  DateUpdated: spare,
});

function common(
  row: z.infer<typeof incidentRow>
): Omit<Incident, 'mode' | 'affected'> {
  return {
    id: row.IncidentID,
    type: row.IncidentType,
    description: row.Description,
    updatedAt: withNewYorkOffset(row.DateUpdated),
  };
}

/** Reads "BL; OR;", and "l'enfant plaza;" too. */
function linesOrPlaces(sent: string | readonly string[]): string[] {
  const names = String(sent)
    .split(/[;,]/)
    .map((name) => name.trim().toUpperCase())
    .filter(Boolean);
  return [...new Set(names)].map((name) =>
    isLineCode(name) ? name : recasePlaceName(name)
  );
}

export const readRailIncidents = rowsReader(
  'Incidents',
  z.extend(incidentRow, { LinesAffected: z.union([z.array(spare), spare]) }),
  (row): Incident => ({
    ...common(row),
    mode: 'rail',
    affected: linesOrPlaces(row.LinesAffected),
  })
);

export const readBusIncidents = rowsReader(
  'BusIncidents',
  z.extend(incidentRow, { RoutesAffected: routeList }),
  (row): Incident => ({
    ...common(row),
    mode: 'bus',
    affected: baseRoutes(row.RoutesAffected),
  })
);

export const readOutages = rowsReader(
  'ElevatorIncidents',
  z.object({
    StationCode: needed,
    UnitType: z.pipe(
      needed.check(z.toUpperCase()),
      z.enum(['ELEVATOR', 'ESCALATOR'])
    ),
    UnitName: spare,
    LocationDescription: spare,
    SymptomDescription: spare,
    DateOutOfServ: spare,
    EstimatedReturnToService: spare,
  }),
  (row): Outage => ({
    stationCode: row.StationCode,
    unitName: row.UnitName,
    unitType: row.UnitType,
    location: row.LocationDescription,
    symptom: row.SymptomDescription,
    outSince: withNewYorkOffset(row.DateOutOfServ),
    estimatedReturn: withNewYorkOffset(row.EstimatedReturnToService),
  })
);
