import { readAgencySettings } from './agency-settings';

const read = (baseUrl, devHost) =>
  readAgencySettings({ apiKey: ' key ', baseUrl, devHost });

test.each([undefined, '', ' HTTPS://API.wmata.com/ '])(
  '%j is the agency',
  (address) => {
    expect(read(address).value).toEqual({
      apiKey: 'key',
      baseUrl: 'https://api.wmata.com',
      isDemo: false,
    });
  }
);

test.each([
  'https://example.com/wmata',
  'http://127.0.0.1:81',
  'http://localhost:81',
])('%s is demo data', (baseUrl) => {
  expect(read(baseUrl).value).toMatchObject({ baseUrl, isDemo: true });
});

test.each([
  'http://api.wmata.com',
  'http://localhost.example.com',
  'http://192.168.1.5',
  'ftp://localhost',
  'wmata',
])('%s is refused', (address) => {
  expect(read(address).error).toMatch('EXPO_PUBLIC_WMATA_BASE_URL');
});

test.each(['http://192.168.1.5:81', 'http://127.0.0.1:81'])(
  'in development %s is the dev server’s host',
  (address) => {
    expect(read(address, '192.168.1.5').value.baseUrl).toBe(
      'http://192.168.1.5:81'
    );
  }
);

test('a missing key names the setting', () => {
  expect(readAgencySettings({ apiKey: ' ' }).error).toMatch(
    'EXPO_PUBLIC_WMATA_API_KEY'
  );
});
