import fc from 'fast-check';

import { squash } from '../../domain/name-search';
import {
  recasePlaceName,
  tidyEntranceName,
  tidyPlaceName,
} from './place-names';

test.each([
  [tidyPlaceName, 'H St NW+Madison Pl NW', 'H St NW & Madison Pl NW'],
  [tidyPlaceName, 'H ST NW + MADISON PL NW', 'H St NW & Madison Pl NW'],
  [
    tidyPlaceName,
    " MCPHERSON SQ  + L'ENFANT AT 21ST ",
    "McPherson Sq & L'Enfant at 21st",
  ],
  [recasePlaceName, 'H St Nw+madison Pl Nw', 'H St NW & Madison Pl NW'],
  [tidyEntranceName, 'CRYSTLA DR (ELEVATOR)', 'Crystal Dr'],
])('%p reads %j as %j', (tidy, sent, shown) => {
  expect(tidy(sent)).toBe(shown);
});

test('tidying loses no letter, and a second time changes nothing', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string(),
        fc.stringMatching(/^[A-Z0-9 +']{0,30}$/),
        fc.string({ unit: 'grapheme' })
      ),
      (sent) => {
        const shown = tidyPlaceName(sent);
        expect(squash(shown)).toBe(squash(sent));
        expect(shown).not.toMatch(/\+|\s\s|^\s|\s$/);
        expect(tidyPlaceName(shown)).toBe(shown);
      }
    ),
    { numRuns: 500 }
  );
});
