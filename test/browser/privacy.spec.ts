import { DEMO_BUILD } from '../../dev/builds';
import { expect, test } from '../driver';
import { LIVE } from '../support/samples';

test('a whole tour contacts the agency alone, and never sends a position', async ({
  app,
  context,
  site,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  await app.open('/', {
    stations: ['A01'],
    at: { latitude: 38.900417, longitude: -77.035219 },
  });
  await app.tap('Metro Center');
  await app.tap('Show entrances on map');
  await app.tap('Show my position');
  await app.segment('Bus stops');
  await app.tapId('pin-1001141');
  await app.tap('Add to favourites');
  await app.tab('bus');
  await app.tap('Add a stop');
  await app.type('Street, route or stop number', 'my secret street');
  await app.tab('alerts');
  for (const segment of ['Bus', 'Outages']) await app.segment(segment);
  await app.sees(LIVE);
  await app.tab('more');
  const pdf = context.waitForEvent('request', (request) =>
    request.url().endsWith('.pdf')
  );
  await app.tap(/^System Map/);
  expect((await (await pdf).response()).headers()['content-type']).toBe(
    'application/pdf'
  );
  await app.tap(/^About/);

  const outgoing = requests.filter(
    (request) =>
      /^(http|ws)/.test(request.url()) && !request.url().startsWith(site.url)
  );
  expect([
    ...new Set(
      outgoing.map(
        (request) => `${request.method()} ${new URL(request.url()).host}`
      )
    ),
  ]).toEqual([`GET 127.0.0.1:${DEMO_BUILD.agencyPort}`]);
  const sent = requests.map(
    (request) => request.url() + JSON.stringify(request.headers())
  );
  expect(sent.filter((each) => /38\.[89]|-77\.0|secret/.test(each))).toEqual(
    []
  );
  expect(await context.cookies()).toEqual([]);
});
