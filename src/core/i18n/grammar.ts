export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "a", "a and b", "a, b and c". */
export function listed(items: readonly (string | number)[]): string {
  const last = items.slice(-1).join('');
  return items.length < 2
    ? last
    : `${items.slice(0, -1).join(', ')} and ${last}`;
}

type Part = string | false | null | undefined;

/** The parts that are present, on one printed line. */
export function dotted(...parts: readonly Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The parts that are present, as one spoken sentence. */
export function spoken(...parts: readonly Part[]): string {
  return parts.filter(Boolean).join(', ');
}
