export const moreText = {
  title: 'More',
  version: (version: string): string => `Curbclock ${version}`,
  menu: {
    settings: { title: 'Settings', note: 'Update rate, auto-close' },
    help: { title: 'Help', note: 'How each tab works' },
    systemMap: { title: 'System Map', note: 'All six lines, as a PDF' },
    about: { title: 'About', note: 'Privacy, data and licences' },
  },
  systemMap: {
    fileName: 'Curbclock rail map.pdf',
    failed:
      'The system map could not be opened. It needs an app or a new tab that can show a PDF.',
  },
  settings: {
    rate: 'Update rate',
    seconds: (seconds: number): string => `${seconds} seconds`,
    battery: 'Battery',
    autoClose: 'Auto-close',
    autoCloseNote: 'After 15 minutes with no data displayed',
    yourData: 'Your data',
    clear: 'Clear favourites',
    confirmClear: {
      title: 'Clear all favourites?',
      message:
        'This removes your stations and stops, with their nicknames and saved times. It cannot be undone.',
      action: 'Clear all',
    },
    cleared: 'Favourites cleared',
  },
  about: {
    tagline: 'Washington’s buses and trains, at a glance.',
    topics: [
      {
        title: 'Privacy',
        paragraphs: [
          'Curbclock collects nothing. It has no account, no advertising and no analytics. Your favourites stay on this phone, and your position never leaves it.',
          'To answer you, WMATA sees your network address and which stops, stations and rounded map areas are asked for. The map provider sees the area that you view. All of it travels encrypted.',
        ],
      },
      {
        title: 'Data',
        paragraphs: [
          'Predictions, alerts, stops and stations come from the Washington Metropolitan Area Transit Authority (WMATA). They can be late, missing or wrong.',
          'Curbclock is independent. WMATA neither makes nor endorses it.',
        ],
      },
    ],
    licences: 'Open-source licences',
    licencesNote: 'The work that Curbclock is built on',
    licencesTitle: 'Licences',
    terms: (licence: string): string => `Read the ${licence} licence`,
  },
  notFound: {
    title: 'This isn’t a stop on our route',
    body: 'The link leads nowhere in Curbclock. Your favourites are where you left them.',
    action: 'Back to your times',
  },
  crashed: {
    title: 'Something went wrong',
    body: 'Your favourites are safe. Starting again usually clears it.',
    action: 'Start again',
  },
} as const;
