import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { loadAsync } from 'expo-font';
import { SplashScreen, Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openRoute } from '@/components/frame/navigation';
import { TAB_CLEARANCE } from '@/components/frame/Screen';
import { Toast } from '@/components/frame/Toast';
import { scheduler } from '@/lib/device/notifications';
import type { Route } from '@/lib/store/routes';
import { useStartedApp } from '@/lib/store/start';
import { FONTS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';
import { FirstRunGate } from './first-run/FirstRunGate';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [FONTS.regular]: NotoSansDevanagari_400Regular,
  [FONTS.strong]: NotoSansDevanagari_600SemiBold,
  ...Ionicons.font,
};

/** Where there is no tab bar it sits lower, clear of the page's last button. */
function PageToast(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isOnTab = useSegments()[0] === '(tabs)';
  return <Toast bottom={bottom + (isOnTab ? TAB_CLEARANCE : 8)} />;
}

function Routes(): ReactElement {
  const { page } = usePalette();

  useEffect(() => void SplashScreen.hideAsync(), []);
  // Only now are the router and the settings ready for the tap that launched the app.
  useEffect(() => scheduler.onTap((route) => openRoute(route as Route)), []);

  return (
    <>
      <StatusBar style="auto" />
      <Stack
        screenLayout={({ children }) => <FirstRunGate>{children}</FirstRunGate>}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
      />
      <PageToast />
    </>
  );
}

// The fonts start loading with this module, so that they arrive while the router is setting up.
const fontsLoading = loadAsync(FONT_FILES).catch(() => {});

export function AppStack(): ReactElement | null {
  return useStartedApp(fontsLoading) ? <Routes /> : null;
}
