import isEqual from 'fast-deep-equal';

import type { Incident } from './models';
import { squash } from './name-search';

/** Also drops repeats, and gives each incident an ID of its own. */
export function newestFirst(incidents: readonly Incident[]): Incident[] {
  const timeOf = ({ updatedAt }: Incident): number =>
    updatedAt === null ? 0 : Date.parse(updatedAt);
  const distinct = new Map<string, Incident>();
  for (const incident of incidents) {
    const { id, affected, description } = incident;
    const first = distinct.get(id) ?? incident;
    const key = isEqual(first, incident)
      ? id
      : `${id} ${affected} ${description}`;
    distinct.set(key, { ...incident, id: key });
  }
  return [...distinct.values()].sort((a, b) => timeOf(b) - timeOf(a));
}

/** The incidents that name any of these routes, lines or stations. */
export function incidentsOn(
  incidents: readonly Incident[],
  names: readonly string[]
): Incident[] {
  const wanted = new Set(names);
  const loosely = new Set(names.map(squash));
  const isCode = (name: string): boolean => name.length <= 3;
  return incidents.filter(({ affected }) =>
    affected.some((name) =>
      isCode(name) ? wanted.has(name) : loosely.has(squash(name))
    )
  );
}

export interface TextRun {
  readonly text: string;
  readonly isLink: boolean;
}

/** Splits the agency's text at its https links. Nothing else is ever a link. */
export function splitLinks(description: string): TextRun[] {
  return description
    .split(/\b(https:\/\/[a-z0-9][^\s<>"]*[^\s<>".,;:!?)\]'])/i)
    .map((text, index) => ({ text, isLink: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}
