import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

const light = {
  background: '#F7F6F1',
  surface: '#FFFFFF',
  border: '#E0E1DA',
  outline: '#7C8582',
  text: '#1A2220',
  muted: '#56605D',
  primary: '#0B6259',
  onPrimary: '#FFFFFF',
  selected: '#D4EBE6',
  danger: '#A3200F',
  scrim: 'rgba(12, 18, 17, 0.5)',
  inverse: '#252F2C',
  onInverse: '#FFFFFF',
  inverseAction: '#96E0D0',
  /** A fill with the ink that reads on it. */
  tints: {
    green: { fill: '#D5F0DF', ink: '#0F5A31' },
    red: { fill: '#FBDDD7', ink: '#9A1D0C' },
    blue: { fill: '#DBE7FB', ink: '#1B4699' },
    amber: { fill: '#FDE9C4', ink: '#684200' },
    violet: { fill: '#E9E0F7', ink: '#55338F' },
    grey: { fill: '#EBEBE6', ink: '#56605D' },
  },
};

export type Colors = typeof light;
export type Tint = keyof Colors['tints'];

const dark: Colors = {
  background: '#101514',
  surface: '#1A211F',
  border: '#2E3835',
  outline: '#7F8B87',
  text: '#EBF0EE',
  muted: '#A9B4B0',
  primary: '#7BD5C4',
  onPrimary: '#04302B',
  selected: '#17433D',
  danger: '#FFB2A5',
  scrim: 'rgba(0, 0, 0, 0.66)',
  inverse: '#E2E9E6',
  onInverse: '#16201D',
  inverseAction: '#07564E',
  tints: {
    green: { fill: '#17402A', ink: '#A6E8BF' },
    red: { fill: '#52211A', ink: '#FFC2B7' },
    blue: { fill: '#1D3358', ink: '#BBD2FB' },
    amber: { fill: '#47340F', ink: '#F9D893' },
    violet: { fill: '#372A52', ink: '#D8C6F7' },
    grey: { fill: '#272F2D', ink: '#A9B4B0' },
  },
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { cell: 8, control: 12, card: 16, pill: 28 };
/** The least size of anything that can be tapped. */
export const TARGET = 48;
/** On a wide window the app is a centred column of this width. */
export const COLUMN_WIDTH = 560;

export const SchemeContext = createContext<Scheme>('light');

export const useColors = () => PALETTES[use(SchemeContext)];

/** Makes a hook for styles that depend on the theme. Each theme's sheet is built on first use. */
export function themedStyles<Styles extends Parameters<typeof StyleSheet.create>[0]>(
  stylesOf: (colors: Colors) => Styles,
) {
  const sheets: Partial<Record<Scheme, Readonly<Styles>>> = {};
  const sheetOf = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(stylesOf(PALETTES[scheme])));
  return function useStyles() {
    return sheetOf(use(SchemeContext));
  };
}

const tintStyles = <Style extends TextStyle>(styleOf: (tint: Colors['tints'][Tint]) => Style) =>
  themedStyles(
    ({ tints }) =>
      Object.fromEntries(
        Object.entries(tints).map(([name, tint]) => [name, styleOf(tint)]),
      ) as Record<Tint, Style>,
  );

/** Each tint as a background, and as the text on it, for grids of many cells. */
export const useFills = tintStyles(({ fill }) => ({ backgroundColor: fill }));
export const useInks = tintStyles(({ ink }) => ({ color: ink }));
