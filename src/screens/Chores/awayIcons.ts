export const AWAY_ICONS = {
  sick: 'thermometer',
  holiday: 'beach',
  otherHome: 'home-switch',
} as const;
