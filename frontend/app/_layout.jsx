import { DarkTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScreenStack } from '../components/layout/ScreenStack';
import { ErrorState, Overlays } from '../components/ui';
import { colors, space } from '../constants/theme';
import { useLocale } from '../store/locale';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };
const RENDER_ERROR = { code: 'server_fault', status: 500 };

export const ErrorBoundary = ({ retry }) => (
  <SafeAreaView style={styles.errorScreen}>
    <ErrorState error={RENDER_ERROR} onRetry={retry} />
  </SafeAreaView>
);

export default function RootLayout() {
  const { direction } = useLocale();
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <LocaleProvider direction={direction}>
        <ScreenStack />
      </LocaleProvider>
      <Overlays />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  errorScreen: { flex: 1, justifyContent: 'center', padding: space.lg },
});
