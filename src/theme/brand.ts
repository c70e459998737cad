/** Colours that stay the same in light and dark. */
export const brand = {
  charcoal: '#1F2937',
  /** Text and icons on charcoal or on an area's gradient. */
  onDeep: '#FFFFFF',
  /** A lighter patch on charcoal or on an area's gradient. */
  sheen: 'rgba(255, 255, 255, 0.16)',
  /** The faces of a card that is frozen, and of one that is not active yet. */
  ice: ['#0E7490', '#164E63'],
  slate: ['#475569', '#1F2937'],
  penny: {
    edge: '#B45309',
    rim: '#F59E0B',
    face: '#FCD34D',
    cheek: '#FB923C',
    features: '#78350F',
    tick: '#059669',
  },
} as const;
