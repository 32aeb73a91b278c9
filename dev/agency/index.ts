export { STAND_IN_KEY } from './gateway';
export { startStandIn } from './server';
export type { LoggedRequest, Reply, StandIn } from './stand-in';
export type { Endpoint } from './wire';
