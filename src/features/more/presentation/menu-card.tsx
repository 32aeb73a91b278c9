import type { ComponentProps, ReactNode } from 'react';

import { Card, Ruled } from '@/core/components/card';
import { GlyphRow } from '@/core/components/rows';

interface Props {
  readonly items: readonly (Omit<ComponentProps<typeof GlyphRow>, 'notes'> & {
    readonly note: string;
  })[];
}

export function MenuCard({ items }: Props): ReactNode {
  return (
    <Card>
      {items.map(({ title, note, icon, onPress }, index) => (
        <Ruled key={title} first={index === 0}>
          <GlyphRow {...{ title, icon, onPress }} notes={[note]} />
        </Ruled>
      ))}
    </Card>
  );
}
