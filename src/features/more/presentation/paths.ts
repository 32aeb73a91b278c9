export const paths = {
  more: '/more',
  settings: '/more/settings',
  help: '/more/help',
  about: '/more/about',
  licences: '/more/licences',
} as const;
