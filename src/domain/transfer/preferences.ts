import { GOAL_KINDS, type Preferences } from '../settings';

/** The settings that a backup carries. The reminder toggles are not among them. */
const PREFERENCE_NAMES = [
  ...GOAL_KINDS,
  'reminderTime',
  'currency',
  'language',
  'appearance',
] as const satisfies readonly (keyof Preferences)[];

/** Copies the preferences for which `shouldPick` is true, and no other field of `source`. */
export function pickPreferences(
  source: Partial<Preferences>,
  shouldPick: (name: keyof Preferences) => boolean = () => true,
): Partial<Preferences> {
  const names = PREFERENCE_NAMES.filter(name => name in source && shouldPick(name));
  return Object.fromEntries(names.map(name => [name, source[name]]));
}
