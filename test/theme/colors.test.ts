import { COLORS } from '../../src/theme/colors';

const PAGE_SURFACES = ['background', 'surface', 'surfaceContainer', 'surfaceContainerHigh'];

const TEXT_ROLE_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'primary'].flatMap(text =>
    PAGE_SURFACES.map(surface => [text, surface]),
  ),
  ['error', 'background'],
  ['error', 'surface'],
  ['onSurfaceMuted', 'surface'],
  ['onSurface', 'primaryContainer'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onArtwork', 'artworkBackground'],
  ['onBadge', 'badge'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s scheme', scheme => {
  test.each(TEXT_ROLE_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    const colors = COLORS[scheme];
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
