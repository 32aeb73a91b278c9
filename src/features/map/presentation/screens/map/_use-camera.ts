import { useMemo, useState } from 'react';

import { movedBy, type Point } from '@/core/location/geo';

import { isSameView, SCALE, type Viewpoint } from '../../../domain/viewpoint';

interface CameraState {
  /** Where the map was last told to go. */
  readonly goal: Viewpoint;
  /** The place that pins and the sheet are about. */
  readonly view: Viewpoint;
  readonly isMoving: boolean;
  /** True while the camera is where the app sent it. */
  readonly isOnGoal: boolean;
  /** True once the rider or a link has chosen a place. */
  readonly isPlaced: boolean;
}

interface Move {
  readonly scale?: number;
  /** Shows the place this many points below the middle, under a callout. */
  readonly lowerBy?: number;
}

interface CameraControls {
  readonly goTo: (place: Point, move?: Move) => void;
  /** Moves only if no place has been chosen yet. */
  readonly openOn: (place: Point) => void;
  readonly onMoveStart: () => void;
  readonly onRest: (view: Viewpoint) => void;
}

export type Camera = CameraState & CameraControls;

function moved(
  old: CameraState,
  { lat, lon }: Point,
  move: Move = {}
): CameraState {
  const { scale = old.view.scale, lowerBy = 0 } = move;
  const centre = { lat, lon };
  return {
    ...old,
    isOnGoal: true,
    isPlaced: true,
    view: { centre, scale },
    goal: {
      centre: movedBy(centre, { east: 0, north: lowerBy * scale }),
      scale,
    },
  };
}

export function useCamera(start: Point): Camera {
  const [state, setState] = useState((): CameraState => {
    const view = { centre: start, scale: SCALE.opening };
    return {
      goal: view,
      view,
      isMoving: false,
      isOnGoal: true,
      isPlaced: false,
    };
  });

  const controls = useMemo(
    (): CameraControls => ({
      goTo: (place, move) => setState((old) => moved(old, place, move)),
      openOn: (place) =>
        setState((old) =>
          old.isPlaced ? old : { ...moved(old, place), isPlaced: false }
        ),
      onMoveStart: () =>
        setState((old) => (old.isMoving ? old : { ...old, isMoving: true })),
      onRest: (view) =>
        setState((old) =>
          old.isOnGoal && isSameView(view, old.goal)
            ? { ...old, isMoving: false }
            : { ...old, view, isMoving: false, isOnGoal: false, isPlaced: true }
        ),
    }),
    []
  );

  return { ...state, ...controls };
}
