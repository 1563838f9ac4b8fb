import { useWindowDimensions } from 'react-native';

/** Matches `md:` in classes. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 768;
