import type { BusIncidentRow, RailIncidentRow } from '../wire';
import { stampBeforeHour } from './wall-time';

const DEPRECATED_RAIL_FIELDS = {
  StartLocationFullName: null,
  EndLocationFullName: null,
  PassengerDelay: 0,
  DelaySeverity: null,
  EmergencyText: null,
};

export function railIncidents(now: number): RailIncidentRow[] {
  return [
    {
      IncidentID: '7c1f0b52-3e9a-4d16-8a47-52d0c6e91b03',
      IncidentType: 'Alert',
      LinesAffected: 'BL; OR; SV;',
      Description:
        'Trains share one track between Eastern Market and Stadium-Armory after 10 p.m. this week while crews replace rail. Allow 10 extra minutes.',
      DateUpdated: stampBeforeHour(now, 137),
    },
    {
      IncidentID: 'e48a6d17-b205-4f7c-9c31-0f6b8d2a74e5',
      IncidentType: 'Delay',
      LinesAffected: 'RD;',
      Description:
        'Red Line trains to Shady Grove are running about 5 minutes late after a signal fault at Van Ness.',
      DateUpdated: stampBeforeHour(now, 4),
    },
    {
      IncidentID: '2b93c7e0-61d4-48af-b5e2-a9174c3f60d8',
      IncidentType: 'Alert',
      LinesAffected: 'GR;',
      Description:
        'The west entrance at Navy Yard-Ballpark is closed for canopy work. Use the entrance on New Jersey Ave.',
      DateUpdated: stampBeforeHour(now, 612),
    },
  ].map((incident) => ({ ...incident, ...DEPRECATED_RAIL_FIELDS }));
}

export function busIncidents(now: number): BusIncidentRow[] {
  return [
    {
      IncidentID: '5d07e3a9-94c1-4b62-a0f8-3c7e21b9d546',
      IncidentType: 'Alert',
      RoutesAffected: ['D50', 'D5X'],
      Description:
        'Northbound buses skip the stop at 14 St & Irving St during water main work. Board one block north. Details: https://www.wmata.com/service/status/',
      DateUpdated: stampBeforeHour(now, 203),
    },
    {
      IncidentID: 'a16f48c3-0d7b-4e95-86b1-e52d9073fc2a',
      IncidentType: 'Delay',
      RoutesAffected: ['D80'],
      Description:
        'Buses are up to 15 minutes late in both directions while a lane of Wisconsin Ave is closed in Georgetown.',
      DateUpdated: stampBeforeHour(now, 11),
    },
    {
      IncidentID: 'c9b2507e-7a38-41d0-93c6-68f4ae15b7d1',
      IncidentType: 'Alert',
      RoutesAffected: ['C53'],
      Description:
        'C53 buses to Congress Heights are detouring around paving on 8 St SE and rejoin the route at M St.',
      DateUpdated: stampBeforeHour(now, 76),
    },
  ];
}
