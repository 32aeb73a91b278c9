import type { Courses, Oval } from '../course';

export const DISTRICT_LINE = '-9610,4950 -2770,11790 8670,350 -2600,-10900';

/** A sketch, true enough only for the view of the whole region. */
export const BELTWAY =
  '-2500,-10700 -700,-10300 5100,-7700 9900,-7700 12300,-5900 14000,-3100 14200,-100 13100,6300 10800,11300 7300,14200 4300,14700 -2900,13700 -5900,12800 -8100,14200 -12200,13300 -12800,11100 -14800,8800 -17200,4700 -18400,-600 -18100,-8700 -14500,-11000 -7900,-9600 -2500,-10700';

/** Ring roads, each around a green. */
export const CIRCLES: Readonly<Record<string, Oval>> = {
  Dupont: [-2983, 2203, 69],
  Ellipse: [-2384, 455, 167, 144],
  Grant: [-884, 5920, 61],
  'Lincoln Memorial': [-3570, -58, 125],
  Logan: [-1783, 2203, 61],
  Scott: [-2384, 1936, 32],
  Sheridan: [-3609, 2482, 35],
  Thomas: [-1986, 1759, 39],
  Ward: [-6667, 5342, 40],
  Washington: [-3562, 1413, 58],
};

export const BUILDINGS: Courses = {
  'White House':
    '-2412,890 x-2358 y874 x-2290 y842 x-2312 y864 x-2455 y832 x-2492 y874 x-2412',
  Treasury: '-2232,790 x-2158 y935 x-2232',
  'Eisenhower Building': '-2610,780 x-2528 y940 x-2610',
  Capitol:
    '-30,112 x35 y68 x18 y36 x40 y-36 x18 y-68 x35 y-112 x-30 y-68 x-18 y-30 x-48 y30 x-18 y68 x-30',
  'Lincoln Memorial': '-3585,-88 x-3547 y-28 x-3585',
  'Washington Monument': '-2283,-48 x-2263 y-28 x-2283',
  'Union Station': '150,865 325,790 385,930 210,1005',
};
