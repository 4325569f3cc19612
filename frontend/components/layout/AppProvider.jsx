import Ionicons from '@expo/vector-icons/Ionicons';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, FONT_FILES } from '../../constants/theme';
import { ConnectionsContext } from '../../hooks/useApi';
import { persistOptions, queryClient } from '../../services/cache';
import { subscribeToDeviceState } from '../../services/device';
import { restoreLanguage } from '../../services/language';
import { useSession } from '../../store/session';

// `allSettled`, because a failed font request must not block start-up.
const restoreState = () =>
  Promise.allSettled([
    restoreLanguage(),
    useSession.persist.rehydrate(),
    loadAsync({ ...FONT_FILES, ...Ionicons.font }),
  ]);

/** Provides `connections` and the query cache. Renders `children` once stored state is loaded. */
export function AppProvider({ connections, children }) {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    restoreState().then(() => setRestored(true));
    return subscribeToDeviceState();
  }, []);

  return (
    <GestureHandlerRootView style={styles.app}>
      <ConnectionsContext value={connections}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {isRestored && children}
        </PersistQueryClientProvider>
      </ConnectionsContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.canvas } });
