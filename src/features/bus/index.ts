export { areaToFetch } from './domain/stop-list';
export { useBus, useSavedRoutes, useStops } from './presentation/bus-context';
export { ArrivalLine } from './presentation/components/arrival-line';
export { StopCallout } from './presentation/components/stop-callout';
export { StopListPending } from './presentation/components/stop-list-pending';
export { StopRow } from './presentation/components/stop-row';
export { WAIT_STEPS, WaitChip } from './presentation/components/wait-chip';
