import type { Activity } from './activity/activity';
import type { Locator } from './location/locator';
import { moduleContext } from './module-context';
import type { RefreshEngine } from './refresh/engine';
import type { Settings } from './settings/settings';
import type { Stored } from './storage/stored';

export interface CoreModule {
  readonly activity: Activity;
  readonly locator: Locator;
  readonly refresh: RefreshEngine;
  readonly settings: Stored<Settings>;
  readonly lastTab: Stored<string>;
  /** Reads what a first screen needs and is not yet read. It never rejects. */
  readonly load: () => Promise<unknown>;
  /** True when the data does not come from the real service. */
  readonly isDemo: boolean;
}

export const [CoreContext, useCore] = moduleContext<CoreModule>('core');
