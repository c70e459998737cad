export const PHONES = ['android', 'ios'] as const;
export type Phone = (typeof PHONES)[number];

export const BUNDLE_FOLDER = 'out/bundle';
export const bundleOf = (phone: Phone) => `${BUNDLE_FOLDER}/${phone}.js`;

/** The package that a bundled file belongs to, unless it is ours. */
export const libraryOf = (file: string) =>
  file.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1];
