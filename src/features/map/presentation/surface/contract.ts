import type { Point } from '@/core/location/geo';
import type { RailNetwork } from '@/features/rail';
import type { PinKind } from '@/transit/presentation/pin-looks';

import type { Viewpoint } from '../../domain/viewpoint';

export interface Pin extends Point {
  readonly id: string;
  readonly kind: PinKind;
  readonly label: string;
}

/** What the phone's map and the browser's map both take. */
export interface SurfaceProps {
  /** The camera moves whenever this is a new object. */
  readonly goal: Viewpoint;
  readonly pins: readonly Pin[];
  readonly circle?: { readonly centre: Point; readonly metres: number };
  /** Drawn where the base map has no rail lines of its own. */
  readonly rail?: RailNetwork;
  /** The part of the screen that the sheet leaves clear. */
  readonly clear: {
    readonly left: number;
    readonly width: number;
    readonly height: number;
  };
  readonly onMoveStart: () => void;
  readonly onRest: (view: Viewpoint) => void;
  readonly onPinPress: (id: string) => void;
  readonly onGroundPress: () => void;
  readonly onFail: () => void;
}

export const GLIDE_MS = 350;
