import { addNetworkStateListener } from 'expo-network';

export function emitNetworkState(state) {
  for (const [listener] of addNetworkStateListener.mock.calls) listener(state);
}
