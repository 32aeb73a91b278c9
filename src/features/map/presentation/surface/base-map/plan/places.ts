import type { Courses } from '../course';

export const CITY: Courses = { Washington: '-1200,3600' };

export const NEIGHBOURHOODS: Courses = {
  'Adams Morgan': '-2850,3520',
  Anacostia: '2100,-3000',
  Brookland: '1900,4600',
  'Capitol Hill': '1050,-180',
  'Cleveland Park': '-4900,5100',
  'Columbia Heights': '-1800,4050',
  'Congress Heights': '900,-5300',
  Deanwood: '6500,1400',
  Downtown: '-2200,1640',
  'Foggy Bottom': '-3400,890',
  Georgetown: '-4700,2200',
  'H Street': '1450,1220',
  'Navy Yard': '500,-1580',
  NoMa: '200,1650',
  'Penn Quarter': '-1250,620',
  Petworth: '-1300,6100',
  Shaw: '-1200,2280',
  Southwest: '-700,-1080',
  Tenleytown: '-6200,6700',
  'West End': '-3560,1830',
};

export const LANDMARKS: Courses = {
  'White House': '-2384,800',
  'US Capitol': '0,-150',
  'Washington Monument': '-2273,-105',
  'Lincoln Memorial': '-3566,-58',
  'Jefferson Memorial': '-2380,-950',
};

export const LARGE_PARKS: Courses = {
  'National Mall': '-1400,-15',
  'East Potomac Park': '-1600,-1950',
  'Rock Creek Park': '-3250,7400',
  'National Zoo': '-3600,4450',
  'National Arboretum': '3700,2350',
  'Fort Dupont Park': '5100,-1300',
  'Roosevelt Island': '-4680,800',
};

export const SMALL_PARKS: Courses = {
  'The Ellipse': '-2384,455',
  'Lafayette Square': '-2384,1080',
  'Franklin Park': '-1886,1345',
  'Logan Circle': '-1783,2203',
  'Lincoln Park': '1663,0',
  'Stanton Park': '828,420',
};

export const WATERS: Courses = {
  'Potomac River': '-3600,-750; -1600,-4600; -6400,1530',
  'Anacostia River': '950,-2090',
  'Tidal Basin': '-2620,-600',
};
