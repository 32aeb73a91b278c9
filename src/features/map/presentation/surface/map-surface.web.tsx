import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { face } from '@/core/theme/tokens';

import type { SurfaceProps } from './contract';

export function canDrawMap(): boolean {
  return 'WebGL2RenderingContext' in window;
}

/** Fetches MapLibre and the base map only when a map is first shown. */
export function MapSurface(props: SurfaceProps): ReactNode {
  const { onFail } = props;
  const [loaded, setLoaded] = useState<{
    readonly LibreMap: ComponentType<SurfaceProps>;
  }>();

  useEffect(() => {
    // Labels are drawn once, in whichever font is there at the time.
    const fonts = [face.regular, face.semibold].map((name) =>
      document.fonts.load(`1em ${name}`)
    );
    Promise.all([import('./_libre-map'), Promise.allSettled(fonts)]).then(
      ([module]) => setLoaded(module),
      onFail
    );
  }, [onFail]);

  return loaded && <loaded.LibreMap {...props} />;
}
