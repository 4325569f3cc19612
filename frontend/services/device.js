import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const applyNetworkState = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);

const refreshNetworkState = () => getNetworkStateAsync().then(applyNetworkState);

function applyAppState(state) {
  // A suspended app misses network events.
  if (state === 'active') refreshNetworkState();
  focusManager.setFocused(state === 'active');
}

/** Forwards app focus and connectivity to the query cache. Returns an unsubscribe function. */
export function subscribeToDeviceState() {
  // The listener reports only changes, and the app may start in airplane mode.
  refreshNetworkState();
  const listeners = [
    addNetworkStateListener(applyNetworkState),
    AppState.addEventListener('change', applyAppState),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}
