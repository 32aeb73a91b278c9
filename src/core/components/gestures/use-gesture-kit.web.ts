import { useEffect, useState } from 'react';

import type { GestureKit } from './use-gesture-kit';

export function useGestureKit({
  wanted,
}: {
  readonly wanted: boolean;
}): GestureKit | null {
  const [kit, setKit] = useState<GestureKit | null>(null);
  useEffect(() => {
    // Offline the fetch fails, and callers carry on with their plain lists.
    if (wanted) import('./kit').then(setKit, () => undefined);
  }, [wanted]);
  return kit;
}
