import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

const networkStore = createStore<NetworkState>(() => ({}));
addNetworkStateListener((state) => networkStore.setState(state, true));

export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function subscribeToReconnect(listener: () => void): () => void {
  return networkStore.subscribe(({ isConnected, type }, previous) => {
    // Android repeats the state whenever a capability, such as the signal strength, changes.
    const isRepeated = Platform.OS === 'android' && previous.isConnected && type === previous.type;
    if (isConnected && !isRepeated) listener();
  });
}
