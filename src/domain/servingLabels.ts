// The labels that the screens show. The CSV import accepts them too, so they live in the domain.
import type { DrinkType, Ice, LocalizedText, MilkBase, Size, Sweetness } from './types';

export const TYPE_LABELS: Record<DrinkType, LocalizedText> = {
  milk_tea: { en: 'Milk tea', zh: '奶茶' },
  coffee: { en: 'Coffee', zh: '咖啡' },
  other: { en: 'Other', zh: '其他' },
};

export const SIZE_LABELS: Record<Size, LocalizedText> = {
  small: { en: 'Small', zh: '小杯' },
  medium: { en: 'Medium', zh: '中杯' },
  large: { en: 'Large', zh: '大杯' },
  xl: { en: 'Extra large', zh: '超大杯' },
};

export const SWEETNESS_LABELS: Record<Sweetness, LocalizedText> = {
  none: { en: 'No sugar', zh: '无糖' },
  30: { en: '30% sugar', zh: '三分糖' },
  50: { en: '50% sugar', zh: '五分糖' },
  70: { en: '70% sugar', zh: '七分糖' },
  full: { en: 'Full sugar', zh: '全糖' },
};

export const ICE_LABELS: Record<Ice, LocalizedText> = {
  hot: { en: 'Hot', zh: '热' },
  warm: { en: 'Warm', zh: '温' },
  no_ice: { en: 'No ice', zh: '去冰' },
  less: { en: 'Less ice', zh: '少冰' },
  normal: { en: 'Normal ice', zh: '正常冰' },
};

export const MILK_LABELS: Record<MilkBase, LocalizedText> = {
  none: { en: 'No milk', zh: '不加奶' },
  whole: { en: 'Whole milk', zh: '全脂奶' },
  skim: { en: 'Skim milk', zh: '脱脂奶' },
  oat: { en: 'Oat milk', zh: '燕麦奶' },
  creamer: { en: 'Creamer', zh: '植脂末' },
  coconut: { en: 'Coconut milk', zh: '椰乳' },
};
