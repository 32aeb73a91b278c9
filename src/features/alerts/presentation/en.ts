export const alertsText = {
  title: 'Alerts',
  segments: { rail: 'Rail', bus: 'Bus', outages: 'Outages' },
  offline: 'You’re offline. These are the last alerts received.',
  clear: {
    title: 'No current alerts',
    rail: 'WMATA reports no delays or changes on Metrorail.',
    bus: 'WMATA reports no delays or detours on Metrobus.',
    outages: 'No outages reported at your favourite stations.',
  },
  unknown: {
    title: 'Alerts could not be checked',
    body: 'Service may be disrupted. Curbclock keeps trying while this screen is open.',
  },
  noStations: {
    title: 'No favourite stations yet',
    body: 'Elevator and escalator outages are listed for the stations that you save.',
    action: 'Add Station',
  },
} as const;
