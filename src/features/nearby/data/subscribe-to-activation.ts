import { AppState } from 'react-native';

/** Calls `listener` when the user returns to the app. Returns the unsubscribe function. */
export function subscribeToActivation(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
