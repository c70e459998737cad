import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkTones, lightTones, type Shades, type Tone } from './tones';

interface OwnColors {
  card: string;
  hairline: string;
  /** The empty part of a bar, and the ground of a disabled button. */
  track: string;
}

export type AppTheme = MD3Theme & {
  colors: OwnColors & { text: string; muted: string };
  tones: Record<Tone, Shades>;
  shadows: { card: string; raised: string };
};

const extend = (
  paper: MD3Theme,
  tones: Record<Tone, Shades>,
  own: OwnColors,
): AppTheme => ({
  ...paper,
  colors: {
    ...paper.colors,
    ...own,
    text: paper.colors.onSurface,
    muted: paper.colors.onSurfaceVariant,
    error: tones.red.ink,
    backdrop: 'rgba(0, 0, 0, 0.32)',
  },
  tones,
  shadows: {
    card: '0 2px 8px rgba(28, 27, 31, 0.05)',
    raised: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
});

export const lightTheme = extend(MD3LightTheme, lightTones, {
  card: '#FFFFFF',
  hairline: '#E9E4EC',
  track: '#E9E4EC',
});

export const darkTheme = extend(MD3DarkTheme, darkTones, {
  card: '#26242B',
  hairline: '#39363F',
  track: '#3F3C46',
});
