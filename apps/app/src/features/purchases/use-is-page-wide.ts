import { useWindowDimensions } from 'react-native';
import { sizes } from '@/ui';

/** A purchase has more columns than the narrower of the wide windows can hold. */
export const useIsPageWide = (): boolean => useWindowDimensions().width >= sizes.page;
