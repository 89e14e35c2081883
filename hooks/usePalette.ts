import { useColorScheme } from 'react-native';
import { PALETTES } from '@/lib/design/tokens';

export const usePalette = () => PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
