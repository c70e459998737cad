import { useWindowDimensions } from 'react-native';

/** Whether the text is so large that words need the room that pictures would take. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.3;
