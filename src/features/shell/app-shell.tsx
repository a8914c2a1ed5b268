import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { preloadScreens } from '@/platform/preload-screens';
import { useColors } from '@/ui/theme';
import { OverlayProvider } from '@/ui/overlays';
import { RemindersProvider } from '../reminders/reminders-provider';
import { Appearance } from './appearance';
import { ScreenFailure } from './failures';
import { LedgerProvider } from './ledger-provider';
import { TodayProvider } from './today-provider';

function Screens() {
  const colors = useColors();
  useEffect(preloadScreens, []);
  return (
    <Stack
      unstable_screenErrorBoundary={ScreenFailure}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}

export const AppShell = () => (
  <LedgerProvider>
    <TodayProvider>
      <Appearance>
        <OverlayProvider>
          <RemindersProvider>
            <Screens />
          </RemindersProvider>
        </OverlayProvider>
      </Appearance>
    </TodayProvider>
  </LedgerProvider>
);
