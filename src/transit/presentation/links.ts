/** The addresses by which one feature opens another's screens. */
export const links = {
  rail: '/rail',
  stationPicker: '/rail/add',
  stationPickerFromAlerts: '/rail/add?from=alerts',
  alerts: '/alerts',
  bus: '/bus',
  nearbyStops: '/bus/nearby',
  stopsNearSaved: (stopId: string): string =>
    `/bus/nearby?near=${encodeURIComponent(stopId)}`,

  stopMap: '/maps?layer=stops',
  stopOnMap: (stopId: string): string =>
    `/maps?layer=stops&focus=${encodeURIComponent(stopId)}`,
  stationOnMap: (code: string): string => `/maps?layer=entrances&focus=${code}`,
  /** A detail opens inside the tab that it came from, so Back returns there. */
  stop: (tab: 'bus' | 'maps', stopId: string): string =>
    `/${tab}/stop/${encodeURIComponent(stopId)}`,
  station: (tab: 'rail' | 'maps', code: string): string =>
    `/${tab}/station/${code}`,
} as const;
