import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const applyNetworkState = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);

/** Forwards app focus and connectivity to the query cache. Returns an unsubscribe function. */
export function subscribeToDeviceState() {
  // The listener reports only changes, and the app may start in airplane mode.
  getNetworkStateAsync().then(applyNetworkState);
  const listeners = [
    addNetworkStateListener(applyNetworkState),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}
