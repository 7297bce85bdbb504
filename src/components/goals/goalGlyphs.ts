import type { LucideIcon } from 'lucide-react-native';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Flame from 'lucide-react-native/icons/flame';
import Wallet from 'lucide-react-native/icons/wallet';

import type { GoalKind } from '../../domain/settings';

export const GOAL_GLYPHS: Record<GoalKind, LucideIcon> = {
  monthlyBudgetCents: Wallet,
  weeklyCups: CupSoda,
  dailyKcal: Flame,
};
