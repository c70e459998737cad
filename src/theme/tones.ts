export type Tone =
  | 'emerald'
  | 'amber'
  | 'indigo'
  | 'cyan'
  | 'red'
  | 'primary'
  | 'neutral';

export interface Shades {
  /** The bright colour, for edges and bars. Text on it or in it fails contrast. */
  accent: string;
  /** Text and icons on the screen, on a card or on `tint`. */
  ink: string;
  tint: string;
  /** A solid surface, which carries `onFill`. */
  fill: string;
  onFill: string;
}

const light = (accent: string, ink: string, tint: string): Shades => ({
  accent,
  ink,
  tint,
  fill: ink,
  onFill: '#FFFFFF',
});

const dark = (accent: string, ink: string, tint: string): Shades => ({
  ...light(accent, ink, tint),
  onFill: '#1C1B1F',
});

export const lightTones: Record<Tone, Shades> = {
  emerald: light('#10B981', '#047857', '#E2F7F0'),
  amber: light('#F59E0B', '#A34A08', '#FEF3E2'),
  indigo: light('#6366F1', '#4F46E5', '#ECEDFD'),
  cyan: light('#06B6D4', '#0E7490', '#E1F6FA'),
  red: light('#EF4444', '#B91C1C', '#FDECEC'),
  primary: light('#6750A4', '#6750A4', '#EFEAF8'),
  neutral: light('#79747E', '#49454F', '#F3EFF4'),
};

export const darkTones: Record<Tone, Shades> = {
  emerald: dark('#10B981', '#4ADEA8', '#213A36'),
  amber: dark('#F59E0B', '#FBC252', '#403426'),
  indigo: dark('#818CF8', '#AEB8FD', '#30304F'),
  cyan: dark('#06B6D4', '#5EDCF0', '#213843'),
  red: dark('#EF4444', '#FCA5A5', '#43292E'),
  primary: dark('#D0BCFF', '#D0BCFF', '#3A3449'),
  neutral: dark('#938F99', '#CAC4D0', '#34323A'),
};
