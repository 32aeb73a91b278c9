import fc from 'fast-check';

import { newestFirst, splitLinks } from './incidents';

test('incidents come newest first, each once, with IDs of their own', () => {
  const incident = fc.record(
    {
      id: fc.constantFrom('', '1', '2'),
      description: fc.constantFrom('Late', 'Closed', 'Detour'),
      affected: fc.constant(['RD']),
      updatedAt: fc.nat(1e9).map((at) => new Date(at).toISOString()),
    },
    { noNullPrototype: true }
  );
  fc.assert(
    fc.property(fc.array(incident), (sent) => {
      const shown = newestFirst([...sent, ...sent]);
      const times = shown.map(({ updatedAt }) => updatedAt);
      expect(times).toEqual([...times].sort().reverse());
      expect(shown.length).toBeLessThanOrEqual(sent.length);
      expect(new Set(shown.map(({ id }) => id)).size).toBe(shown.length);
      expect(new Set(shown.map((each) => each.description))).toEqual(
        new Set(sent.map((each) => each.description))
      );
    })
  );
});

test('splitting at links keeps every character, and links only https', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.webUrl(),
    fc.constant('javascript:go()')
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const runs = splitLinks(pieces.join(' '));
      expect(runs.map(({ text }) => text).join('')).toBe(pieces.join(' '));
      expect(
        runs.filter(
          ({ isLink, text }) => isLink && !/^https:\/\/\S+$/i.test(text)
        )
      ).toEqual([]);
    })
  );
});
