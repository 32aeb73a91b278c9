import type { ReactNode } from 'react';

import { Words } from '../components/words';
import { text } from '../i18n/en';

/** Marks data that is no longer live with the time that it was received. */
export function AsOf({
  time,
}: {
  readonly time: string | undefined;
}): ReactNode {
  return (
    time && (
      <Words look="noteBold" tone="caution">
        {text.time.asOf(time)}
      </Words>
    )
  );
}
