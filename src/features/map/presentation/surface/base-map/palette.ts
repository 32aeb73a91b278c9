const light = {
  land: '#F5F1E9',
  park: '#D5EAC8',
  water: '#B9DAF0',
  building: '#E6DFD1',
  street: '#FFFFFF',
  casing: '#E0D9CB',
  boundary: '#BDB5A6',
  halo: 'rgba(255, 255, 255, 0.7)',
  text: '#5F5F66',
  strongText: '#1C1C1F',
  parkText: '#3B6740',
  waterText: '#2B5C82',
};

export type Palette = Readonly<typeof light>;

const dark: Palette = {
  land: '#151517',
  park: '#18291D',
  water: '#152C42',
  building: '#313237',
  street: '#323237',
  casing: '#1C1C1F',
  boundary: '#55555D',
  halo: 'rgba(21, 21, 23, 0.8)',
  text: '#A5A5AD',
  strongText: '#F2F2F5',
  parkText: '#8CBB95',
  waterText: '#82AED3',
};

export const PALETTES = { light, dark };
