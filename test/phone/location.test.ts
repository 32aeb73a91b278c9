import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { expect, test } from '../driver';
import { handset } from '../support/handset';
import { callsTo, MADISON, WHITE_HOUSE } from '../support/samples';

const map = () => screen.queryByTestId('map', { hidden: true });
const areasAsked = (agency) =>
  callsTo(agency, 'busStops').flatMap(({ query }) =>
    query.Lat ? [query] : []
  );

function panTo(latitude, longitudeDelta = 0.017) {
  fireEvent(map(), 'regionChangeStart');
  fireEvent(map(), 'regionChangeComplete', {
    latitude,
    longitude: -77.0362,
    longitudeDelta,
  });
}

test('only Nearby and Maps ask for location, and not in the background', async ({
  app,
}) => {
  await app.open('/', { stops: [MADISON], stations: ['A03'], at: WHITE_HOUSE });
  for (const tab of ['alerts', 'more', 'bus']) await app.tab(tab);
  expect(handset).toMatchObject({ prompts: 0, fixes: 0 });
  await app.tap('Add a stop');
  await app.setVisible(false);
  await app.pass(120, 10);
  expect(handset).toMatchObject({ prompts: 1, fixes: 1 });
});

test('permission is checked again on return from Settings', async ({ app }) => {
  await app.open('/bus/nearby');
  await app.tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await app.setVisible(false);
  Object.assign(handset, { permission: 'granted', position: WHITE_HOUSE });
  await app.setVisible(true);
  await app.sees('67 within half a mile');
  expect(handset.prompts).toBe(1);
});

test('with location services off, the prompt waits until they are on', async ({
  app,
}) => {
  handset.servicesOn = false;
  await app.open('/bus/nearby', { at: WHITE_HOUSE });
  await app.sees('Location services are switched off');
  await app.tap('Open settings');
  expect(
    Platform.OS === 'ios' ? Linking.openSettings : Linking.sendIntent
  ).toHaveBeenCalled();
  await app.setVisible(false);
  handset.servicesOn = true;
  await app.setVisible(true);
  await app.sees('67 within half a mile');
});

test('no fix within 10 s offers another try', async ({ app }) => {
  handset.permission = 'granted';
  await app.open('/bus/nearby');
  await app.pass(9);
  await app.sees('Finding you…');
  await app.sees('Your position could not be found');
  handset.position = WHITE_HOUSE;
  await app.tap('Try again');
  await app.sees('67 within half a mile');
});

test('this morning’s position is not passed off as now', async ({ app }) => {
  await app.open('/bus/nearby', { at: WHITE_HOUSE });
  await app.sees('67 within half a mile');
  await app.setVisible(false);
  await app.pass(3600, 3600);
  handset.position = undefined;
  await app.setVisible(true);
  expect(await app.ids(/^stop-/)).toEqual([]);
});

test('the map does not ask about the rider’s place after their fix is lost', async ({
  app,
  agency,
}) => {
  await app.open('/maps?layer=stops', { at: WHITE_HOUSE });
  await app.sees('67 stops here');
  handset.position = undefined;
  await app.tap('Show my position');
  await app.pass(15);
  expect(areasAsked(agency)).toEqual([]);
});

test('ten quick pans cost one rounded call, and panning back costs none', async ({
  app,
  agency,
}) => {
  await app.open('/maps?layer=stops', { at: WHITE_HOUSE });
  await app.sees('67 stops here');
  for (let pan = 1; pan <= 10; pan += 1) {
    panTo(38.9013 + pan * 0.004);
    await app.pass(0.5, 0.5);
  }
  for (const latitude of [38.9413, WHITE_HOUSE.latitude, 38.9407]) {
    panTo(latitude);
    await app.pass(3);
  }
  expect(areasAsked(agency)).toEqual([
    { Lat: '38.94', Lon: '-77.035', Radius: '805' },
  ]);
});

test('zoomed far out there is a hint and no heap of pins, also after a tab change', async ({
  app,
}) => {
  const pins = () => screen.queryAllByTestId(/^pin-/, { hidden: true });
  await app.open('/maps?layer=stops');
  await app.sees('67 stops here');
  panTo(WHITE_HOUSE.latitude, 0.3);
  await app.tab('more');
  expect(map() === null).toBe(Platform.OS === 'android');
  await app.tab('maps');
  expect(pins()).toHaveLength(0);
  await app.tap('Zoom in to see stops');
  expect(pins().length).toBeGreaterThan(60);
});

test('Android with no maps key lists the stops and mounts no map', async ({
  app,
}) => {
  handset.hasAndroidMapsKey = false;
  await app.open('/maps?layer=stops');
  await app.tapId('stop-1001141');
  await app.sees(/^Saved H St/);
  expect(map() === null).toBe(Platform.OS === 'android');
});
