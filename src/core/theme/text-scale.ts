import { useWindowDimensions } from 'react-native';

/** How much larger than standard the rider has set their text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
