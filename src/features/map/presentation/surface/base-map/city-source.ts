import type { Feature, GeoJsonProperties } from 'geojson';
import type { SourceSpecification } from 'maplibre-gl';

import {
  type Courses,
  ovalRing,
  type Point,
  readCourse,
  roundCorners,
  toPosition,
} from './course';
import { feature, source } from './geojson';
import { AVENUES, HIGHWAYS, SIDE_STREETS } from './plan/avenues';
import { BELTWAY, BUILDINGS, CIRCLES, DISTRICT_LINE } from './plan/landmarks';
import { ISLANDS, SQUARES, WOODS } from './plan/parks';
import * as places from './plan/places';
import { GRID_STREETS, MAIN_STREETS } from './plan/streets';
import { BASINS, CREEKS, POOLS, SHORES, UPPER_POTOMAC } from './plan/water';
import { splitByQuadrant } from './quadrants';

function runs(courses: Courses, bend: number): [string, Point[]][] {
  return Object.entries(courses).flatMap(([name, course]) =>
    readCourse(course).map((run): [string, Point[]] => [
      name,
      roundCorners(run, bend),
    ])
  );
}

function line(run: Point[], properties: GeoJsonProperties): Feature {
  const coordinates = run.map(toPosition);
  return feature({ type: 'LineString', coordinates }, properties);
}

function area(ring: Point[], kind: string): Feature {
  const coordinates = [[...ring, ...ring.slice(0, 1)].map(toPosition)];
  return feature({ type: 'Polygon', coordinates }, { kind });
}

function areas(kind: string, courses: Courses, bend = 0): Feature[] {
  return runs(courses, bend).map(([, ring]) => area(ring, kind));
}

function lines(kind: string, courses: Courses, bend = 0): Feature[] {
  return runs(courses, bend).map(([name, run]) => line(run, { kind, name }));
}

function streets(kind: string, courses: Courses): Feature[] {
  return runs(courses, 20).flatMap(([name, run]) =>
    // The Capitol streets divide the quadrants, so they belong to none.
    name.endsWith('Capitol St')
      ? line(run, { kind, name })
      : splitByQuadrant(run).map(({ quadrant, points }) =>
          line(points, { kind, name: `${name} ${quadrant}` })
        )
  );
}

function labels(kind: string, courses: Courses): Feature[] {
  return runs(courses, 0).map(([name, points]) => {
    const coordinates = points.map(toPosition);
    return feature({ type: 'MultiPoint', coordinates }, { kind, name });
  });
}

/** The whole plan, each feature with the `kind` that its layers filter on. */
export function citySource(): SourceSpecification {
  const circles = Object.values(CIRCLES).map(ovalRing);
  const shore = Object.entries(SHORES).flatMap(([name, course]) =>
    roundCorners(readCourse(course).flat(), name === 'Lower Potomac' ? 2000 : 0)
  );
  return source([
    ...areas('park', SQUARES),
    ...areas('park', WOODS, 120),
    area(roundCorners(shore, 250), 'water'),
    ...areas('water', BASINS, 90),
    ...areas('water', POOLS),
    ...areas('island', ISLANDS, 120),
    ...areas('building', BUILDINGS),
    ...lines('river', { UPPER_POTOMAC }, 1500),
    ...lines('creek', CREEKS, 120),
    ...lines('boundary', { DISTRICT_LINE }),
    ...lines('beltway', { BELTWAY }, 1500),
    ...lines('major', HIGHWAYS, 150),
    ...streets('major', { ...AVENUES, ...MAIN_STREETS }),
    ...streets('minor', { ...GRID_STREETS, ...SIDE_STREETS }),
    ...circles.map((ring) => area(ring, 'green')),
    ...circles.map((ring) => line(ring, { kind: 'circle' })),
    ...labels('city-name', places.CITY),
    ...labels('neighbourhood', places.NEIGHBOURHOODS),
    ...labels('landmark', places.LANDMARKS),
    ...labels('large-park', places.LARGE_PARKS),
    ...labels('small-park', places.SMALL_PARKS),
    ...labels('water-name', places.WATERS),
  ]);
}
