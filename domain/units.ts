export const unitSystems = ['metres', 'feet'] as const;
export type Units = (typeof unitSystems)[number];

export const fromMetres = (metres: number, units: Units) =>
  units === 'feet' ? metres / 0.3048 : metres;
