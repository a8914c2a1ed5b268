import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Settings } from '@/domain/records';
import { WordsContext } from '@/i18n/use-words';
import { bestLanguage } from '@/i18n/words';
import { settingsQuery } from '@/ledger/queries/settings';
import { useDeviceLanguages } from '@/platform/device-language';
import { dressWindow } from '@/platform/window';
import { PALETTES, SchemeContext } from '@/ui/theme';
import { useLedgerQuery } from '../shared/use-ledger';
import { useLoadedWords } from '../shared/use-loaded-words';

type Props = Partial<Pick<Settings, 'language' | 'theme'>> & { children: ReactNode };

export function DeviceAppearance({ language = 'device', theme = 'device', children }: Props) {
  const deviceLanguage = bestLanguage(useDeviceLanguages());
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'device' ? deviceScheme : theme;
  const words = useLoadedWords(language === 'device' ? deviceLanguage : language);
  const shownLanguage = words?.language ?? 'en';
  useEffect(
    () => dressWindow({ scheme, background: PALETTES[scheme].background, language: shownLanguage }),
    [scheme, shownLanguage],
  );
  if (!words) return null;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <WordsContext value={words}>{children}</WordsContext>
    </SchemeContext>
  );
}

/** The language and theme from Settings, which follow the device until they are chosen. */
export function Appearance({ children }: { children: ReactNode }) {
  const settings = useLedgerQuery(settingsQuery);
  if (!settings) return null;
  return (
    <DeviceAppearance language={settings.language} theme={settings.theme}>
      {children}
    </DeviceAppearance>
  );
}
