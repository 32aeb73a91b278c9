import fc from 'fast-check';

import { cardsInView } from './cards-in-view';
import { createFavourites } from './favourites';

const edits = fc.array(
  fc.tuple(
    fc.constantFrom('add', 'add', 'add', 'remove', 'move'),
    fc.nat(30).map(String),
    fc.integer({ min: -3, max: 30 })
  ),
  { size: 'large' }
);

function after(steps) {
  const slot = { write: jest.fn() };
  const favourites = createFavourites(slot, (id) => id);
  steps.forEach(([action, id, index]) => favourites[action](id, index));
  return { favourites, slot };
}

test('favourites stay within 20, with no duplicate, and as stored', () => {
  fc.assert(
    fc.property(edits, (steps) => {
      const { favourites, slot } = after(steps);
      const ids = favourites.get();
      expect(ids.length).toBeLessThanOrEqual(20);
      expect(ids).toEqual([...new Set(ids)]);
      expect(slot.write.mock.lastCall?.[0] ?? []).toEqual(ids);
    })
  );
});

test('Undo restores a favourite to its place', () => {
  fc.assert(
    fc.property(edits, (steps) => {
      const { favourites } = after(steps);
      const before = favourites.get();
      for (const id of before) {
        expect(favourites.remove(id)()).toBe('added');
        expect(favourites.get()).toEqual(before);
      }
    })
  );
});

test('the cards that poll are one run: those in view, filled up to seven', () => {
  const heights = fc.array(fc.integer({ min: 110, max: 900 }), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(heights, fc.nat(), (each, offset) => {
      const from = offset % each.reduce((sum, height) => sum + height);
      const { onScreen, offScreen } = cardsInView({
        ids: Object.keys(each),
        heightOf: (id) => each[id],
        from,
        to: from + 700,
      });
      const polled = [...onScreen, ...offScreen].map(Number);
      expect(onScreen).not.toEqual([]);
      expect(polled).toHaveLength(
        Math.max(onScreen.length, Math.min(7, each.length))
      );
      expect(Math.max(...polled) - Math.min(...polled)).toBe(polled.length - 1);
    })
  );
});
