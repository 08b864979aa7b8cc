import * as v from 'valibot';
import { create } from 'zustand';
import { LANGUAGES } from '../i18n';
import { definePreference } from '../sync/preferences';

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export const LANGUAGE_CHOICES = [...LANGUAGES, 'system'] as const;

const Preferences = v.object({
  theme: v.optional(v.picklist(THEME_CHOICES), 'dark'),
  language: v.optional(v.picklist(LANGUAGE_CHOICES), 'system'),
  sound: v.optional(v.boolean(), true),
});
type Preferences = v.InferOutput<typeof Preferences>;

const saved = definePreference('device', 1, Preferences);

/** This device's choices. They outlast a sign-out. */
export const usePreferences = create<Preferences & { loaded: boolean }>(() => ({
  ...v.getDefaults(Preferences),
  loaded: false,
}));

export async function loadPreferences(): Promise<void> {
  usePreferences.setState({ ...(await saved.read()), loaded: true });
}

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
  const { loaded, ...preferences } = usePreferences.getState();
  void saved.save(preferences);
}
