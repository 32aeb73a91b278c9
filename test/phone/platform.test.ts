import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import * as waitChip from '@/features/bus/presentation/components/wait-chip';

import { expect, takeComplaints, test } from '../driver/index.native';
import { handset } from '../support/handset';
import { LIVE, MADISON, WHITE_HOUSE, wire } from '../support/samples';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({ localUri: 'file:///app/1a2b.pdf' }),
    }),
  },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    async copy() {}
  },
}));

test('the system map goes to the share sheet, and a failure is told', async ({
  app,
}) => {
  await app.open('/more');
  await app.tap(/^System Map/);
  expect(shareAsync.mock.calls).toEqual([
    [
      'file:///cache/Curbclock rail map.pdf',
      { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    ],
  ]);
  shareAsync.mockRejectedValueOnce(new Error('No app'));
  await app.tap(/^System Map/);
  await app.sees('The system map could not be opened');
});

test('only an https address in an alert opens', async ({ app, agency }) => {
  agency.script(
    'railIncidents',
    wire.incidents('Incidents', {
      Description: 'See http://a.example, tel:911 or https://example.com/red.',
    })
  );
  await app.open('/alerts');
  await app.tap(/^https/, 'link');
  expect(screen.getAllByRole('link')).toHaveLength(1);
  expect(openBrowserAsync.mock.calls).toEqual([['https://example.com/red']]);
});

test('an alert’s time follows the phone’s zone and its 24-hour setting', async ({
  app,
  agency,
}) => {
  agency.script(
    'railIncidents',
    wire.incidents('Incidents', { DateUpdated: '2027-01-07T01:05:00' })
  );
  await app.open('/alerts');
  await app.sees('Yesterday, 10:05 PM');
  handset.uses24hourClock = true;
  await app.relaunch();
  await app.sees('Yesterday, 22:05');
});

test('a touch restarts auto-close, and only Android exits', async ({ app }) => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await app.open('/more/help');
  await app.pass(600, 60);
  fireEvent(screen.getByText('Offline estimation'), 'touchStart');
  await app.pass(840, 60);
  await app.lacks('Paused');
  await app.pass(120, 60);
  await app.sees('Paused');
  expect(exit).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a fast double tap saves once and opens once', async ({ app }) => {
  const twice = (target) => [1, 2].forEach(() => fireEvent.press(target));
  await app.open('/bus', { at: WHITE_HOUSE });
  twice(screen.getByText('Find nearby stops'));
  await app.sees('67 within half a mile');
  twice(screen.getByTestId('stop-1001141'));
  await app.tap('Back');
  expect(await app.ids(/^card-\d/)).toEqual(['card-1001141']);
});

test('ticks and an unchanged reply redraw no row, and speak nothing', async ({
  app,
  agency,
}) => {
  const chip = jest.spyOn(waitChip, 'WaitChip');
  agency.script(
    'busPredictions',
    wire.buses({ Minutes: 4 }, { Minutes: 9, RouteID: 'D20' })
  );
  await app.open('/bus', { stops: [MADISON] });
  await app.sees(LIVE);
  chip.mockClear();
  await app.pass(65);
  expect(chip).toHaveBeenCalledTimes(0);
  agency.script(
    'busPredictions',
    wire.buses({ Minutes: 4 }, { Minutes: 8, RouteID: 'D20' })
  );
  await app.pass(30);
  expect(chip).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  chip.mockRestore();
});

test('a screen that crashes has a way back', async ({ app }) => {
  const chip = jest.spyOn(waitChip, 'WaitChip').mockImplementation(() => {
    throw new Error('Broken chip');
  });
  await app.open('/bus', { stops: [MADISON] });
  await app.sees('Something went wrong');
  chip.mockRestore();
  await app.tap('Start again');
  await app.sees(LIVE);
  expect(takeComplaints().join()).toMatch('Broken chip');
});
