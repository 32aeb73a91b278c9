export type { RailNetwork } from './domain/network';
export { outagesByStation } from './domain/outages';
export { entrancesOf, namesOf } from './domain/stations';
export { EntranceCallout } from './presentation/components/entrance-callout';
export {
  EntranceRow,
  StepFreeNote,
} from './presentation/components/entrance-row';
export {
  CoverageNote,
  OutageRows,
} from './presentation/components/outage-rows';
export { TrainLine } from './presentation/components/train-line';
export {
  useNetwork,
  useRail,
  useSavedStations,
  useTableRefresh,
} from './presentation/rail-context';
