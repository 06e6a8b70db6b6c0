import type { LocationSettings } from '../domain/position';
import { subscribeToActivation } from './subscribe-to-activation';

async function watchPermission(
  listener: () => void,
  signal: AbortSignal
): Promise<void> {
  const status = await navigator.permissions.query({ name: 'geolocation' });
  status.addEventListener('change', listener, { signal });
}

/** A page cannot open the browser's settings, and stays visible while they change. */
export const locationSettings: LocationSettings = {
  subscribeToChanges(listener) {
    const controller = new AbortController();
    watchPermission(listener, controller.signal).catch(() => undefined);
    const unsubscribe = subscribeToActivation(listener);
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};
