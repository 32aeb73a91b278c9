import { setImmediate as nextTurn } from 'node:timers/promises';

import { STAND_IN_KEY, startStandIn } from '../../dev/agency';
import { handset } from './handset';

/** Turns of the event loop after which an unanswered call counts as held. */
const PATIENCE = 30;

/** Under Jest's fake clock, joins the app to a stand-in by real HTTP. */
export function withRealHttp() {
  let sent = 0;
  let answered = 0;
  let open = 0;

  async function countedFetch(url, options) {
    if (!handset.isOnline) throw new TypeError('Network request failed');
    sent += 1;
    open += 1;
    try {
      // The signal is left out, so that every call sent is a call logged.
      const response = await globalThis.nodeFetch(url, {
        ...options,
        signal: undefined,
      });
      const body = await response.text().finally(() => (answered += 1));
      return {
        status: response.status,
        headers: response.headers,
        text: async () => body,
      };
    } finally {
      open -= 1;
    }
  }

  const http = {
    agency: undefined,
    /** Waits until each call has been answered, or is being held by a script. */
    async settle() {
      const { requests } = http.agency;
      let quiet = 0;
      do {
        await nextTurn();
        const isMoving =
          requests.length < sent ||
          answered < requests.filter(({ status }) => status).length;
        quiet = isMoving ? 0 : quiet + 1;
      } while (open > 0 && quiet < PATIENCE);
    },
  };

  beforeAll(async () => {
    http.agency = await startStandIn();
    process.env.EXPO_PUBLIC_WMATA_API_KEY = STAND_IN_KEY;
    process.env.EXPO_PUBLIC_WMATA_BASE_URL = http.agency.url;
    globalThis.fetch = countedFetch;
  });
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-01-07T16:39:00-05:00') });
  });
  afterEach(async () => {
    await http.settle();
    jest.clearAllTimers();
    handset.isOnline = false;
    http.agency.reset();
    while (open > 0) await nextTurn();
    sent = answered = 0;
    handset.isOnline = true;
  });
  afterAll(() => http.agency.close());

  return http;
}
