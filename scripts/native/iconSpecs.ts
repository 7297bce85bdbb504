import { ANDROID_RESOURCE_DIRECTORY, IOS_ASSET_DIRECTORY } from './paths';

export type IconSpec = {
  outputPath: string;
  pixelSize: number;
  artwork: 'cup' | 'silhouette';
  /** The height of the artwork as a fraction of the image. */
  artworkScale: number;
  /** The shape behind the artwork. Lengths are percentages of the image. */
  background?: { inset: number; radius: number };
};

type IconStyle = Omit<IconSpec, 'outputPath' | 'pixelSize'>;

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_ICON_SIZE = 128;

// A launcher shows the middle 72 dp of an adaptive layer's 108, and guarantees a 66 dp circle.
const ADAPTIVE_SCALE = 52 / 108;

const ROUND: IconStyle = {
  artwork: 'cup',
  artworkScale: 0.66,
  background: { inset: 4, radius: 50 },
};
const ROUNDED_SQUARE: IconStyle = { ...ROUND, background: { inset: 6, radius: 20 } };

const ANDROID_ICONS: [type: string, name: string, dpSize: number, style: IconStyle][] = [
  ['mipmap', 'ic_launcher', 48, ROUNDED_SQUARE],
  ['mipmap', 'ic_launcher_round', 48, ROUND],
  ['mipmap', 'ic_launcher_foreground', 108, { artwork: 'cup', artworkScale: ADAPTIVE_SCALE }],
  [
    'mipmap',
    'ic_launcher_monochrome',
    108,
    { artwork: 'silhouette', artworkScale: ADAPTIVE_SCALE },
  ],
  ['drawable', 'ic_notification', 24, { artwork: 'silhouette', artworkScale: 1 }],
  ['drawable', 'launch_icon', LAUNCH_ICON_SIZE, ROUND],
];

export const IOS_APP_ICON: IconSpec = {
  outputPath: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  pixelSize: 1024,
  artwork: 'cup',
  artworkScale: 0.78,
  background: { inset: 0, radius: 0 },
};

export const ICON_SPECS: IconSpec[] = [
  IOS_APP_ICON,
  ...[2, 3].map(scale => ({
    ...ROUND,
    outputPath: `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    pixelSize: LAUNCH_ICON_SIZE * scale,
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(([type, name, dpSize, style]) => ({
      ...style,
      outputPath: `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
      pixelSize: dpSize * scale,
    })),
  ),
];
