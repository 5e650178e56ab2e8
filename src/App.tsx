import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageBoundary } from './components/StorageBoundary';
import { createQueryClient } from './hooks/queryClient';
import { DraftContext, useDraftReducer } from './hooks/useDraft';
import { LayoutContext, useWindowLayout } from './hooks/useLayout';
import { PaletteContext } from './hooks/usePalette';
import { ServicesContext } from './hooks/useServices';
import { SettingsContext, useStoredSettings } from './hooks/useSettings';
import { RootNavigator } from './screens/navigation/RootNavigator';
import type { Services } from './types/services';
import { i18n } from './utils/i18n';
import { DARK_PALETTE, LIGHT_PALETTE } from './utils/theme';

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // A failure here is retried by the next launch, and reported by the next delete.
    services.pdfExporter.deletePdfs().catch(() => undefined);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <ThemedRoot>
            <StorageBoundary>
              <SettingsProvider>
                <DraftProvider>
                  <RootNavigator />
                </DraftProvider>
              </SettingsProvider>
            </StorageBoundary>
          </ThemedRoot>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function ThemedRoot({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <LayoutProvider>{children}</LayoutProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}

function LayoutProvider({ children }: { children: ReactNode }) {
  return <LayoutContext value={useWindowLayout()}>{children}</LayoutContext>;
}

/** Renders nothing until the settings are read, so the first frame is in the stored unit. */
function SettingsProvider({ children }: { children: ReactNode }) {
  const settings = useStoredSettings();
  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}

/** Has its own boundary, so that a half-typed gas survives a failed read. */
function DraftProvider({ children }: { children: ReactNode }) {
  const store = useDraftReducer();
  return (
    <DraftContext value={store}>
      <StorageBoundary>{children}</StorageBoundary>
    </DraftContext>
  );
}
