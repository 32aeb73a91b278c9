// Draws the marker images that Android's map uses: npm run make:art
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { ELEVATOR_SHAPE } from '../src/transit/presentation/access-shapes';
import {
  PIN_GLYPH_SHARE,
  PIN_LOOKS,
  PIN_RING,
  type PinLook,
} from '../src/transit/presentation/pin-looks';

const OUT = 'assets/pins';
const SHADOW_ROOM = 3;

const lucide = (name: string): string =>
  readFileSync(
    require.resolve(`lucide-static/icons/${name}.svg`),
    'utf8'
  ).replace(/^[^]*?<svg[^>]*>|<\/svg>/g, '');

const GLYPHS = {
  bus: lucide('bus-front'),
  star: lucide('star'),
  door: lucide('door-open'),
  train: lucide('train-front'),
  elevator: `<path d="${ELEVATOR_SHAPE}"/>`,
};

function svgOf({ glyph, fill, ink, size }: PinLook): string {
  const side = size + 2 * SHADOW_ROOM;
  const middle = side / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}">
    <filter id="lift"><feDropShadow dx="0" dy="1" stdDeviation="0.8" flood-opacity="0.4"/></filter>
    <circle cx="${middle}" cy="${middle}" r="${size / 2}" fill="${PIN_RING.colour}" filter="url(#lift)"/>
    <circle cx="${middle}" cy="${middle}" r="${size / 2 - PIN_RING.width}" fill="${fill}"/>
    <g transform="translate(${middle} ${middle}) scale(${(size * PIN_GLYPH_SHARE) / 24}) translate(-12 -12)"
      fill="${glyph === 'star' ? ink : 'none'}" stroke="${ink}" stroke-width="2"
      stroke-linecap="round" stroke-linejoin="round">${glyph ? GLYPHS[glyph] : ''}</g>
  </svg>`;
}

mkdirSync(OUT, { recursive: true });
for (const [kind, look] of Object.entries(PIN_LOOKS)) {
  const name = kind.replace(/[A-Z]/, (capital) => `-${capital.toLowerCase()}`);
  for (const density of [1, 2, 3]) {
    const image = new Resvg(svgOf(look), {
      fitTo: { mode: 'zoom', value: density },
      font: { loadSystemFonts: false },
    });
    writeFileSync(
      `${OUT}/${name}${density > 1 ? `@${density}x` : ''}.png`,
      image.render().asPng()
    );
  }
}
