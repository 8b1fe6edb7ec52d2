import { useColorScheme } from 'nativewind';
import palettes from './palette.json';

type Palette = typeof palettes.light;
export type ColorName = keyof Palette;
/** Each tone has a `-text` color and a `-container` color in the palette. */
export type Tone = 'primary' | 'warning' | 'info' | 'accent' | 'success' | 'danger' | 'neutral';

export const PRINT_COLORS = { ink: '#000000', paper: '#FFFFFF' };

export function useIsDarkTheme(): boolean {
  return useColorScheme().colorScheme === 'dark';
}

/** For props that take a color value. Prefer a class, such as `bg-surface`, where one works. */
export function usePalette(): Palette {
  return useIsDarkTheme() ? palettes.dark : palettes.light;
}
