import { create } from 'zustand';

const PREFETCH_DELAY_MS = 3000;

const useWaiting = create<{ worker: ServiceWorker | null }>(() => ({ worker: null }));

/** A function that switches to a newer version, once one has been downloaded. Nothing switches by itself. */
export function useAppUpdate(): (() => void) | null {
  const { worker } = useWaiting();
  if (!worker) return null;
  return () => {
    if (worker.state === 'activated') return location.reload();
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    worker.postMessage({ type: 'SKIP_WAITING' });
  };
}

function watchForUpdate(registration: ServiceWorkerRegistration): void {
  const note = (): void => {
    if (registration.active && registration.waiting) useWaiting.setState({ worker: registration.waiting });
  };
  note();
  registration.addEventListener('updatefound', () => registration.installing?.addEventListener('statechange', note));
}

/** Lets the app start with no network, and asks the browser not to evict the queue. Both need HTTPS or localhost. */
export function keepAppOnDevice(): void {
  void navigator.storage?.persist();
  // Where there is no service worker, a receipt made after the connection drops still needs this part of the app.
  setTimeout(
    () => navigator.serviceWorker?.controller ?? import('@pos/receipts/pdf').catch(() => {}),
    PREFETCH_DELAY_MS,
  );
  if (__DEV__) return;
  // Offline, the check for a newer version fails, and the installed one goes on.
  navigator.serviceWorker
    ?.register('/sw.js')
    .then(watchForUpdate)
    .catch(() => {});
}
