import type { ReactNode } from 'react';

import type { TickingTextProps } from './ticking-text';

const EMS_A_CHARACTER = 0.53;
const BOX = {
  display: 'block',
  contain: 'size layout',
  height: '1lh',
  whiteSpace: 'nowrap',
} as const;

/** Writes into a box of a set size, so a tick renders and lays out nothing else. */
export function TickingText({ subscribe, read }: TickingTextProps): ReactNode {
  function follow(box: HTMLSpanElement): () => void {
    const words = new Text();
    function write(): void {
      const next = read();
      if (next === words.data) return;
      words.data = next;
      box.style.width = `${next.length * EMS_A_CHARACTER}em`;
    }
    box.replaceChildren(words);
    write();
    return subscribe(write);
  }

  return <span ref={follow} style={BOX} />;
}
