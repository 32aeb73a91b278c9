import { createPacedClient } from '@/core/http/paced-client';
import { createSteadyClock } from '@/core/time/steady-clock';
import { createWmataApi } from '@/transit/data/wmata/wmata-api';

import { STAND_IN_KEY, startStandIn } from '../../dev/agency';
import { hasRecordings, recording } from '../support/samples';

export const withRecordings = hasRecordings ? describe : describe.skip;

/** What the real client makes of a recording that is sent over HTTP. */
export async function heard(name, ask, status = 200) {
  const agency = await startStandIn();
  agency.script('all', { status, json: recording(name) });
  globalThis.fetch = globalThis.nodeFetch;
  const client = createPacedClient({
    baseUrl: agency.url,
    headers: { api_key: STAND_IN_KEY },
    clock: createSteadyClock(),
    rateMs: () => 30_000,
  });
  const result = await ask(createWmataApi(client));
  await agency.close();
  return result.isOk() ? result.value : result.error;
}
