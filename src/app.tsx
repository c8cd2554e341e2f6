import './global.css';

import { useFonts } from 'expo-font';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from '@/components/overlay/overlay-provider';
import { ThemeScope } from '@/components/ui/theme-scope';
import { FONT_ASSETS } from '@/constants/font-assets';
import { ErrorBoundary } from '@/features/startup/error-boundary';
import { NotebookLoader } from '@/features/startup/notebook-loader';
import { RootNavigator } from '@/navigation/root-navigator';
import type { AppServices } from '@/services/app-services';

export function App({ services }: { services: AppServices }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // A font that fails to load falls back to the system font rather than blocking the notebook.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeScope scheme={scheme}>
            <NotebookLoader
              services={services}
              areFontsReady={areFontsLoaded || fontError !== null}
            >
              <ErrorBoundary>
                <OverlayProvider>
                  <RootNavigator />
                </OverlayProvider>
              </ErrorBoundary>
            </NotebookLoader>
          </ThemeScope>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
