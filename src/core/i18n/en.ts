import { counted } from './grammar';

/** Wording that every module shares. Each module has an `en.ts` of its own. */
export const text = {
  demoData: 'Demo data',
  loading: 'Loading',
  action: {
    back: 'Back',
    cancel: 'Cancel',
    clearSearch: 'Clear search',
    close: 'Close',
    refresh: 'Refresh',
    search: 'Search',
    tryAgain: 'Try again',
    undo: 'Undo',
  },
  time: {
    yesterday: 'Yesterday',
    dayAndTime: (day: string, time: string): string => `${day}, ${time}`,
    asOf: (time: string): string => `as of ${time}`,
    justNow: 'Just now',
    minutesAgo: (minutes: number): string => `${minutes} min ago`,
    minuteUnit: 'min',
    inMinutes: (minutes: number): string => `in ${counted(minutes, 'minute')}`,
  },
  distance: {
    feet: (feet: number): string => `${feet} ft`,
    miles: (miles: string): string => `${miles} mi`,
  },
  freshness: {
    updated: (seconds: number): string => `Updated ${seconds}s ago`,
    live: 'Updated recently',
    updating: 'Updating…',
    partial: 'Partly updated',
    offline: 'Offline',
    unavailable: 'Not updating',
  },
  trouble: {
    offline: 'You’re offline. Trying again shortly.',
    unavailable: 'Service unavailable, retrying',
  },
  storage: {
    notSaved: 'That change could not be saved on this phone.',
    unreadable: {
      title: 'Your favourites could not be read',
      body: 'Nothing has been erased. Changes are not saved until they load.',
    },
    newer: {
      title: 'Update Curbclock to see your favourites',
      body: 'A newer version saved them. Nothing has been erased.',
    },
  },
  favourites: {
    add: 'Add to favourites',
    remove: 'Remove',
    toggle: (name: string): string => `Favourite: ${name}`,
    added: (name: string): string => `Saved ${name}`,
    removed: (name: string): string => `Removed ${name}`,
    duplicate: (name: string): string => `${name} is already a favourite`,
    full: (limit: number): string => `Favourite limit reached (${limit})`,
    confirmRemove: (name: string): string => `Remove ${name} from favourites?`,
    details: (name: string): string => `Details for ${name}`,
    reorder: (name: string): string => `Reorder ${name}`,
    reorderHint: 'Drag, or use the up and down actions',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: (place: number, of: number): string => `Now ${place} of ${of}`,
  },
  resizeSheet: 'Expand or collapse the list',
  browserLocationHelp:
    'Allow location for this site from the icon beside the address bar.',
  paused: {
    sentence: 'Paused to save battery — tap to resume',
    body: 'No times were on screen for 15 minutes, so Curbclock stopped asking for them.',
    resume: 'Resume',
  },
} as const;
