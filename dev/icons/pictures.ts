export interface Picture {
  /** The side of the square, in pixels. */
  side: number;
  /** How much of that side the penny takes. */
  mark: number;
  /** The corners of a coloured ground. Without them the ground is clear. */
  corners?: string;
}

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/TidyPenny/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const launchMark = (scale: number) => ({ side: 128 * scale, mark: 1 });

/** Every picture in the phone projects, by its file. */
export const pictures: Record<string, Picture> = Object.assign(
  {
    [`${IOS}/AppIcon.appiconset/icon.png`]: {
      side: 1024,
      mark: 0.76,
      corners: '0',
    },
    [`${IOS}/LaunchMark.imageset/mark@2x.png`]: launchMark(2),
    [`${IOS}/LaunchMark.imageset/mark@3x.png`]: launchMark(3),
  },
  ...Object.entries(DENSITIES).map(([density, scale]) => ({
    [`${ANDROID}/mipmap-${density}/ic_launcher.png`]: {
      side: 48 * scale,
      mark: 0.76,
      corners: '22%',
    },
    // A launcher may crop all but the middle 66 of these 108.
    [`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`]: {
      side: 108 * scale,
      mark: 0.48,
    },
    [`${ANDROID}/drawable-${density}/launch_mark.png`]: launchMark(scale),
  })),
);
