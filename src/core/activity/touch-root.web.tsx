import { type ReactNode, useEffect } from 'react';

import type { TouchRootProps } from './touch-root';

export function TouchRoot({ onTouch, children }: TouchRootProps): ReactNode {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };
    for (const type of ['pointerdown', 'keydown', 'wheel']) {
      document.addEventListener(type, onTouch, options);
    }
    return () => listening.abort();
  }, [onTouch]);
  return children;
}
