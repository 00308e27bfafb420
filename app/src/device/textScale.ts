import { useWindowDimensions, type TextStyle } from 'react-native';

/** How far the person has enlarged text in the system's settings. */
export function useSystemTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** What a text style needs in order to follow that setting. A phone sees to it by itself. */
export const enlarged: (
  style: TextStyle,
  scale: number,
) => TextStyle | null = () => null;
