import {StyleSheet, useColorScheme} from 'react-native';
import {useAppSelector} from '../store/hooks';

/** Each named colour as [light, dark]. Text keeps a contrast of 4.5 on its grounds. */
const colourTable = {
  background: ['#ffffff', '#1c1c1c'],
  surface: ['#f2f2f2', '#2b2b2b'],
  pressed: ['#dedede', '#414141'],
  text: ['#1a1a1a', '#ffffff'],
  muted: ['#565656', '#bdbdbd'],
  border: ['#767676', '#9a9a9a'],
  divider: ['#d6d6d6', '#454545'],
  link: ['#0b4fc4', '#9ccbff'],
  action: ['#111111', '#f2f2f2'],
  onAction: ['#ffffff', '#111111'],
  tableHeader: ['#dddddd', '#3a3a3a'],
  good: ['#14622c', '#8fe0a5'],
  goodGround: ['#e3f4e7', '#17361f'],
  warning: ['#7a4a00', '#ffd27a'],
  warningGround: ['#fff2d6', '#40300c'],
  error: ['#b3141b', '#ffa3a0'],
  errorGround: ['#fde8e8', '#4a1c1c'],
  destructive: ['#c4161c', '#c4161c'],
  onDestructive: ['#ffffff', '#ffffff'],
  scrim: ['#00000099', '#000000bb'],
  /** The top bar, the tabs and the viewfinder are black in both themes. */
  bar: ['#000000', '#000000'],
  onBar: ['#ffffff', '#ffffff'],
  onBarMuted: ['#a8a8a8', '#a8a8a8'],
} as const;

export type Colours = Record<keyof typeof colourTable, string>;

const column = (index: 0 | 1) =>
  Object.fromEntries(
    Object.entries(colourTable).map(([name, pair]) => [name, pair[index]]),
  ) as Colours;

export const themes = {light: column(0), dark: column(1)};

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24} as const;
export const radius = 5;
export const touchTarget = 48;
/** Content stops growing here, so that a tablet keeps readable lines. */
export const contentWidth = 720;

export const useThemeName = (): keyof typeof themes => {
  const chosen = useAppSelector(state => state.settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return chosen === 'system' ? system : chosen;
};

export const useColours = () => themes[useThemeName()];

/** Makes a hook that gives these styles in the current theme, built once for each. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colours: Colours) => Styles,
) => {
  const built: Partial<Record<keyof typeof themes, Styles>> = {};
  return function useThemedStyles() {
    const name = useThemeName();
    return (built[name] ??= StyleSheet.create(define(themes[name])));
  };
};
