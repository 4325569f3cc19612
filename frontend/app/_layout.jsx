import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScreenStack } from '../components/layout/ScreenStack';
import { ErrorState, Overlays } from '../components/ui';
import { colors } from '../constants/theme';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };
const RENDER_ERROR = { code: 'server_fault', status: 500 };

export const ErrorBoundary = ({ retry }) => <ErrorState error={RENDER_ERROR} onRetry={retry} />;

export default function RootLayout() {
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <ScreenStack />
      <Overlays />
    </ThemeProvider>
  );
}
