import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';
import { extractText } from 'unpdf';

import stations from '../../src/transit/data/bundled/stations.json';
import { squash } from '../../src/transit/domain/name-search';

test('the system map names all 98 stations', async () => {
  const { text } = await extractText(
    new Uint8Array(readFileSync('assets/system-map.pdf')),
    { mergePages: true }
  );
  expect(
    stations.filter(({ shortName }) => squash(text).includes(squash(shortName)))
  ).toHaveLength(98);
});
