import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Forwards app focus and connectivity to the query cache. Returns an unsubscribe function. */
export function subscribeToDeviceState() {
  const listeners = [
    addNetworkStateListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}
