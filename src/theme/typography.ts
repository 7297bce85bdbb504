import { StyleSheet, type TextStyle } from 'react-native';

const FONT_FAMILY = 'Nunito';

type TextVariantStyle = Pick<TextStyle, 'fontFamily' | 'fontWeight'> & {
  fontSize: number;
  lineHeight: number;
};

function createVariant(
  fontSize: number,
  lineHeight: number,
  fontWeight: '500' | '700' | '800',
): TextVariantStyle {
  return { fontFamily: FONT_FAMILY, fontSize, lineHeight, fontWeight };
}

export const TEXT_VARIANTS = StyleSheet.create({
  display: createVariant(46, 56, '800'),
  title: createVariant(28, 36, '800'),
  figure: createVariant(24, 30, '800'),
  header: createVariant(20, 26, '800'),
  section: createVariant(16, 22, '700'),
  bodyLarge: createVariant(16, 22, '500'),
  label: createVariant(14, 20, '700'),
  body: createVariant(14, 20, '500'),
  chip: createVariant(13, 20, '700'),
  captionStrong: createVariant(12, 16, '700'),
  caption: createVariant(12, 16, '500'),
  badge: createVariant(10, 14, '800'),
});

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Without a line height, which moves the text of an iOS input off center. */
export const INPUT_FONTS = StyleSheet.create({
  bodyLarge: { ...TEXT_VARIANTS.bodyLarge, lineHeight: undefined },
  figure: { ...TEXT_VARIANTS.figure, lineHeight: undefined },
});
