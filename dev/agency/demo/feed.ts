import type { Feed } from '../wire';
import { busPredictions, STOPS } from './buses';
import { ENTRANCES } from './entrances';
import { busIncidents, railIncidents } from './incidents';
import { outages } from './outages';
import { PLATFORMS } from './stations';
import { railPredictions } from './trains';

/** The demo network: a pure function of the clock. */
export const demoFeed: Feed = {
  railPredictions,
  busPredictions,
  busStops: () => STOPS,
  railIncidents,
  busIncidents,
  outages,
  entrances: () => ENTRANCES,
  stations: () => PLATFORMS,
};
