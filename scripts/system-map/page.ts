import type { Box, Size } from './geometry';

const MARGIN = 50;
const GAP = 28;
const WIDTH = 2000;

function below(above: Box, height: number): Box {
  return { ...above, y: above.y + above.height + GAP, height };
}

export const HEADER: Box = { x: MARGIN, y: MARGIN, width: WIDTH, height: 164 };
export const MAP = below(HEADER, 1530);
export const INDEX = below(MAP, 640);
export const FOOTER = below(INDEX, 24);

export const PAGE: Size = {
  width: WIDTH + MARGIN * 2,
  height: FOOTER.y + FOOTER.height + MARGIN,
};
