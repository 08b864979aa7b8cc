import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { bestLanguage, setLanguage } from '../i18n';
import { loadPreferences, usePreferences } from '../me/preferences';
import { SchemeContext } from '../ui/theme';
import { palettes } from '../ui/tokens';
import { informPlatform } from './informPlatform';

/** Draws its children in the theme and language that the agent chose, once those are read. */
export function Themed({ children }: { children: ReactNode }): ReactElement | null {
  const chosen = usePreferences();
  const deviceScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const deviceLanguage = bestLanguage(useLocales().map((locale) => locale.languageCode));

  const followsDevice = chosen.theme === 'system';
  const scheme = chosen.theme === 'system' ? deviceScheme : chosen.theme;
  const language = chosen.language === 'system' ? deviceLanguage : chosen.language;

  useEffect(() => void loadPreferences(), []);

  useLayoutEffect(() => {
    setLanguage(language);
    informPlatform({ scheme, followsDevice, language });
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [scheme, followsDevice, language]);

  if (!chosen.loaded) return null;

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
        {children}
      </View>
    </SchemeContext>
  );
}
