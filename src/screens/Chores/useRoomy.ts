import { useWindowDimensions } from 'react-native';

/** Whether a row has room for a picture beside its words and controls. */
export function useRoomy() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= 360;
}
