import type { OutageRow } from '../wire';
import { platform } from './stations';
import { stampOnDay } from './wall-time';

interface Outage {
  /** Starts with the platform's code. */
  readonly unit: string;
  readonly kind: 'Elevator' | 'Escalator';
  readonly entrance?: string;
  readonly between: string;
  readonly symptom: string;
  readonly daysOut: number;
  readonly outAt: string;
  /** Negative when the estimate has passed, null when there is none. */
  readonly daysLeft: number | null;
}

const OUTAGES: readonly Outage[] = [
  {
    unit: 'A01E02',
    kind: 'Escalator',
    entrance: 'G and 11th St Entrance',
    between: 'the 11th St entrance and the mezzanine',
    symptom: 'Modernization',
    daysOut: 23,
    outAt: '04:35',
    daysLeft: 41,
  },
  {
    unit: 'A03N01',
    kind: 'Escalator',
    entrance: 'Q St Entrance',
    between: 'Q St and the north mezzanine',
    symptom: 'Major Repair',
    daysOut: 9,
    outAt: '13:08',
    daysLeft: -2,
  },
  {
    unit: 'C01N01',
    kind: 'Elevator',
    entrance: 'G and 12th St Entrance',
    between: '12th St and the mezzanine',
    symptom: 'Minor Repair',
    daysOut: 1,
    outAt: '16:22',
    daysLeft: 2,
  },
  {
    unit: 'C01S03',
    kind: 'Escalator',
    between: 'the upper and lower platforms',
    symptom: 'Service Call',
    daysOut: 2,
    outAt: '08:47',
    daysLeft: null,
  },
  {
    unit: 'E04X02',
    kind: 'Elevator',
    between: 'the mezzanine and the platform',
    symptom: 'Inspection Repair',
    daysOut: 3,
    outAt: '10:14',
    daysLeft: 1,
  },
];

export function outages(now: number): OutageRow[] {
  return OUTAGES.map((outage) => {
    const { unit, kind, entrance, outAt, daysLeft } = outage;
    const { Code, Name } = platform(unit.slice(0, 3));
    return {
      UnitName: unit,
      UnitType: kind.toUpperCase(),
      UnitStatus: null,
      StationCode: Code,
      StationName: entrance ? `${Name}, ${entrance}` : Name,
      LocationDescription: `${kind} between ${outage.between}`,
      SymptomCode: null,
      TimeOutOfService: outAt.replace(':', ''),
      SymptomDescription: outage.symptom,
      DisplayOrder: 0,
      DateOutOfServ: stampOnDay(now, -outage.daysOut, `${outAt}:00`),
      DateUpdated: stampOnDay(now, -1, `${outAt}:41`),
      EstimatedReturnToService:
        daysLeft === null ? null : stampOnDay(now, daysLeft, '23:59:59'),
    };
  });
}
