import * as z from 'zod/mini';

import { busStop } from '@/transit/domain/models';

import { twinPlace } from './twins';

export const LONGEST_NICKNAME = 40;

/** It holds all that its card needs, so launch never reads the stop list. */
export const favouriteStop = z.extend(busStop, {
  routes: z.catch(busStop.shape.routes, []),
  twin: z.catch(z.optional(twinPlace), undefined),
});
export type FavouriteStop = Readonly<z.infer<typeof favouriteStop>>;

export const stopChoices = z.object({
  stopId: z.string(),
  nickname: z.catch(z.string(), ''),
  /** Those hidden, not those shown, so that a new route appears. */
  hiddenRoutes: z.catch(z.array(z.string()), []),
});
export type StopChoices = Readonly<z.infer<typeof stopChoices>>;

export function tidyNickname(typed: string): string {
  const characters = [...typed.replace(/\s+/g, ' ').trim()];
  return characters.slice(0, LONGEST_NICKNAME).join('').trim();
}

export function allRoutes(...lists: readonly (readonly string[])[]): string[] {
  return [...new Set(lists.flat())].sort();
}

export function shownRoutes(
  routes: readonly string[],
  { hiddenRoutes }: Pick<StopChoices, 'hiddenRoutes'>
): string[] {
  return routes.filter((route) => !hiddenRoutes.includes(route));
}
