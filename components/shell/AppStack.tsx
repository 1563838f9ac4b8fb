import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { openRoute } from '@/components/ui/navigation';
import { TAB_CLEARANCE } from '@/components/ui/Screen';
import { Toast } from '@/components/ui/Toast';
import { scheduler } from '@/lib/device/notifications';
import { isBrowser } from '@/lib/device/system';
import { ReaderContext, readerOf, useSettings } from '@/lib/store/settings';
import { useStartedApp } from '@/lib/store/start';
import { FONTS } from '@/lib/theme/tokens';
import { ScreenStack } from './ScreenStack';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [FONTS.regular]: NotoSansDevanagari_400Regular,
  [FONTS.strong]: NotoSansDevanagari_600SemiBold,
  ...Ionicons.font,
};

function Routes(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const hasChosenPlace = useSettings((settings) => settings.hasChosenPlace);

  useEffect(() => void SplashScreen.hideAsync(), []);
  // Only now are the router and the settings ready for the tap that launched the app.
  useEffect(() => (hasChosenPlace ? scheduler.onTap(openRoute) : undefined), [hasChosenPlace]);

  return (
    <>
      <StatusBar style="auto" />
      <ScreenStack>
        <ScreenStack.Protected guard={hasChosenPlace}>
          <ScreenStack.Screen name="(tabs)" />
          <ScreenStack.Screen name="panchang" />
          <ScreenStack.Screen name="chhath" />
          <ScreenStack.Screen name="festival/[id]" />
        </ScreenStack.Protected>
        <ScreenStack.Protected guard={!hasChosenPlace}>
          <ScreenStack.Screen name="welcome" />
        </ScreenStack.Protected>
      </ScreenStack>
      <Toast bottom={bottom + TAB_CLEARANCE} />
    </>
  );
}

function ForTheReader({ children }: { children: ReactNode }): ReactElement {
  const reader = useSettings(useShallow(readerOf));
  return <ReaderContext value={reader}>{children}</ReaderContext>;
}

// Started as the module loads, so that the files arrive while the router is setting up.
const fontsLoading = loadAsync(FONT_FILES).catch(() => {});
// A browser redraws text when its font arrives, and a phone does not.
const fontsReady = isBrowser ? Promise.resolve() : fontsLoading;

export function AppStack(): ReactElement | null {
  if (!useStartedApp(fontsReady)) return null;
  return (
    <ForTheReader>
      <Routes />
    </ForTheReader>
  );
}
