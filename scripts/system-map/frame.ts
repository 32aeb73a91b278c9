import { grow, squareAround } from './geometry';
import { LINE_CODES, STATIONS } from './network';
import { FOOTER, HEADER, PAGE } from './page';
import { COLOUR, SIZE, TYPE } from './style';
import { drawPanel } from './symbols';
import { type Pdf, writeFrom, writeInBox } from './text';

export const TITLE = 'Washington rail map';

const SUBTITLE = `${LINE_CODES.length} lines and ${STATIONS.length} stations across the District, Maryland and Virginia`;
const INDEPENDENCE =
  'Curbclock is independent of WMATA, and is not affiliated with or endorsed by it. Station and line data: WMATA.';
const CAVEAT =
  'Not to scale. Service can change, so check Alerts before you travel.';
const PADDING = 44;
const ICON_SIDE = 92;

function drawGround(pdf: Pdf): void {
  const glow = pdf.linearGradient(0, 0, 0, PAGE.height / 3);
  glow.stop(0, COLOUR.brandTint).stop(1, COLOUR.ground);
  pdf.rect(0, 0, PAGE.width, PAGE.height).fill(glow);
}

function drawHeader(pdf: Pdf): void {
  pdf.save().fillOpacity(0.55);
  drawPanel(pdf, HEADER, SIZE.cardRadius, COLOUR.card);
  pdf.restore();

  const room = grow(HEADER, -PADDING, 0);
  const middle = room.y + room.height / 2;
  writeFrom(pdf, TITLE, TYPE.title, [room.x, middle - 20]);
  writeFrom(pdf, SUBTITLE, TYPE.subtitle, [room.x, middle + 36]);

  const icon = squareAround(
    [room.x + room.width - ICON_SIDE / 2, middle],
    ICON_SIDE
  );
  const wordmark = { ...room, width: room.width - ICON_SIDE - 22 };
  writeInBox(pdf, 'Curbclock', TYPE.wordmark, wordmark, 1);
  pdf.save().roundedRect(icon.x, icon.y, ICON_SIDE, ICON_SIDE, 21).clip();
  pdf.image('assets/identity/icon.png', icon.x, icon.y, { width: ICON_SIDE });
  pdf.restore();
}

/** Draws what surrounds the cards: the ground, the title and the small print. */
export function drawFrame(pdf: Pdf): void {
  drawGround(pdf);
  drawHeader(pdf);
  const footer = grow(FOOTER, -PADDING, 0);
  writeInBox(pdf, INDEPENDENCE, TYPE.body, footer, 0);
  writeInBox(pdf, CAVEAT, TYPE.body, footer, 1);
}
