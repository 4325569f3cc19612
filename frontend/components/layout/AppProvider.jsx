import Ionicons from '@expo/vector-icons/Ionicons';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { ConnectionsContext } from '../../hooks/useApi';
import { useSharedSession } from '../../hooks/useSharedSession';
import { persistOptions, queryClient } from '../../services/cache';
import { subscribeToDeviceState } from '../../services/device';
import { restoreLanguage } from '../../services/language';
import { useSession } from '../../store/session';
import { DirectionView } from '../ui';
import { GestureRoot } from './GestureRoot';

// `allSettled`, because a failed font request must not block start-up.
const restoreState = () =>
  Promise.allSettled([restoreLanguage(), useSession.persist.rehydrate(), loadAsync(Ionicons.font)]);

/** Provides `connections` and the query cache. Renders `children` once stored state is loaded. */
export function AppProvider({ connections, children }) {
  const [isRestored, setRestored] = useState(false);
  useSharedSession();

  useEffect(() => {
    restoreState().then(() => setRestored(true));
    return subscribeToDeviceState();
  }, []);

  useEffect(() => {
    if (isRestored) hideSplashScreen();
  }, [isRestored]);

  return (
    <GestureRoot style={styles.app}>
      <ConnectionsContext value={connections}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <DirectionView style={styles.app}>{isRestored && children}</DirectionView>
        </PersistQueryClientProvider>
      </ConnectionsContext>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.canvas } });
