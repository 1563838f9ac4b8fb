import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openRoute } from '@/components/ui/navigation';
import { TAB_CLEARANCE } from '@/components/ui/Screen';
import { Toast } from '@/components/ui/Toast';
import { scheduler } from '@/lib/device/notifications';
import { useSettings } from '@/lib/store/settings';
import { useStartedApp } from '@/lib/store/start';
import { FONTS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/use-palette';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [FONTS.regular]: NotoSansDevanagari_400Regular,
  [FONTS.strong]: NotoSansDevanagari_600SemiBold,
  ...Ionicons.font,
};

function Routes(): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const hasChosenPlace = useSettings((settings) => settings.hasChosenPlace);

  useEffect(() => void SplashScreen.hideAsync(), []);
  // Only now are the router and the settings ready for the tap that launched the app.
  useEffect(() => (hasChosenPlace ? scheduler.onTap(openRoute) : undefined), [hasChosenPlace]);

  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}>
        <Stack.Protected guard={hasChosenPlace}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="panchang" />
          <Stack.Screen name="chhath" />
          <Stack.Screen name="festival/[id]" />
        </Stack.Protected>
        <Stack.Protected guard={!hasChosenPlace}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
      <Toast bottom={bottom + TAB_CLEARANCE} />
    </>
  );
}

export function AppStack(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isStarted = useStartedApp();
  return isStarted && (hasFonts || fontError) ? <Routes /> : null;
}
