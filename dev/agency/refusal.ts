import { STATUS_CODES } from 'node:http';

import type { Endpoint } from './wire';

const BAD_STATION =
  'Station Code(s) not specified, invalid, or does not exist.';
const SERVICE_MESSAGES = new Map<Endpoint | null, string>([
  ['railPredictions', BAD_STATION],
  ['outages', BAD_STATION],
  ['busPredictions', 'Stop Id not specified, invalid, or does not exist.'],
]);
const GATEWAY_MESSAGES: Readonly<Record<number, string>> = {
  401: 'Access denied due to invalid subscription key. Make sure to provide a valid key for an active subscription.',
  403: 'Out of call volume quota. Quota will be replenished in 01:00:00.',
  404: 'Resource not found',
  429: 'Rate limit is exceeded. Try again in 1 seconds.',
};

/** The agency's services word a 400; its gateway words everything else. */
export function refusalBody(status: number, endpoint: Endpoint | null): object {
  return status === 400
    ? { Message: SERVICE_MESSAGES.get(endpoint) ?? 'The request is invalid.' }
    : {
        statusCode: status,
        message: GATEWAY_MESSAGES[status] ?? STATUS_CODES[status],
      };
}
