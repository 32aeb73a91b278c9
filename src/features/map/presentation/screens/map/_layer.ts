import type { ReactNode } from 'react';

import type { Action } from '@/core/components/buttons';
import type { Point } from '@/core/location/geo';

import type { Pin, SurfaceProps } from '../../surface/contract';
import type { Camera } from './_use-camera';

export const LAYER_KEYS = ['entrances', 'stops'] as const;
export type LayerKey = (typeof LAYER_KEYS)[number];

export interface LayerInput {
  readonly isActive: boolean;
  readonly hasMap: boolean;
  readonly camera: Camera;
  readonly chosenId: string | undefined;
  readonly rider: Point | undefined;
  readonly isLocating: boolean;
}

export interface SheetRow {
  readonly key: string;
  readonly view: ReactNode;
}

/** What one segment puts on the map and in the sheet. */
export interface Layer extends Pick<SurfaceProps, 'circle' | 'rail'> {
  /** At their true positions. */
  readonly pins: readonly Pin[];
  readonly callout: ReactNode;
  readonly hint?: Action;
  readonly title: string;
  readonly titleAction: Action;
  readonly rows: readonly SheetRow[];
}
