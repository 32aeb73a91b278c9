// Derives every icon and splash picture from assets/identity/icon.svg.
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const FOLDER = 'assets/identity';
const SIDE = 1024;
const CENTRE = SIDE / 2;
const CORNER = SIDE * 0.225;
/** Every launcher mask keeps the middle 66 dp of a 108 dp adaptive icon. */
const ADAPTIVE_SAFE = 66 / 108;
/** Android 12 masks a splash icon to a circle two thirds of its width. */
const SPLASH_SAFE = 0.65;

function render(art: string, size: number): Buffer {
  return new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">${art}</svg>`,
    { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } }
  )
    .render()
    .asPng();
}

function without(art: string, ...ids: string[]): string {
  return ids.reduce((rest, id) => rest.replace(element(rest, id), ''), art);
}

/** The self-closing element that has this id. */
function element(art: string, id: string): string {
  const found = new RegExp(`<\\w+ id="${id}"[^>]*/>`).exec(art);
  if (!found) throw new Error(`icon.svg has no element with the id "${id}"`);
  return found[0];
}

function scaled(art: string, scale: number): string {
  const inset = CENTRE * (1 - scale);
  return `<g transform="translate(${inset} ${inset}) scale(${scale})">${art}</g>`;
}

function rounded(art: string, radius: number): string {
  const shape = `<rect width="${SIDE}" height="${SIDE}" rx="${radius}"/>`;
  return `<clipPath id="edge">${shape}</clipPath><g clip-path="url(#edge)">${art}</g>`;
}

function write(name: string, size: number, art: string): void {
  const path = `${FOLDER}/${name}.png`;
  writeFileSync(path, render(art, size));
  console.log(`${path}: ${size} px`);
}

const icon = readFileSync(`${FOLDER}/icon.svg`, 'utf8');
const ground = element(icon, 'ground');
/** The curb bleeds off the edge, so the sign stands on its own foot here. */
const mark = without(icon, 'ground', 'curb');
const inkOnly = without(mark, 'face', 'timetable');

/** The icon as a disc, inside the two halos of the app's empty states. */
function splash(haloOpacity: number): string {
  const halo = `<g opacity="${haloOpacity}">${rounded(ground, CENTRE)}</g>`;
  const emblem = rounded(icon, CENTRE);
  return scaled(halo + scaled(halo, 0.88) + scaled(emblem, 0.76), SPLASH_SAFE);
}

write('icon', 1024, icon);
write('adaptive-foreground', 1024, scaled(mark, ADAPTIVE_SAFE));
write('adaptive-monochrome', 1024, scaled(inkOnly, ADAPTIVE_SAFE));
write('favicon', 96, rounded(icon, CORNER));
write('badge', 256, rounded(icon, CORNER));
write('splash-light', 512, splash(0.18));
write('splash-dark', 512, splash(0.14));
