import { useState } from 'react';

const STANDARD_PX = 16;

export function useTextScale(): number {
  const [scale] = useState(
    () =>
      parseFloat(getComputedStyle(document.documentElement).fontSize) /
      STANDARD_PX
  );
  return scale;
}
