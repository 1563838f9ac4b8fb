import { useColorScheme } from 'react-native';
import { type Palette, PALETTES } from './tokens';

/** For what takes a colour value instead of a class: icons, SVG and native controls. */
export const usePalette = (): Palette => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
