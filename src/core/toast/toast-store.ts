import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppError, getErrorText } from '../errors/app-error';

export interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface ToastState {
  readonly toast?: {
    readonly id: number;
    readonly message: string;
    readonly action?: ToastAction;
  };
}

export interface ToastStore extends StoreApi<ToastState> {
  /** Replaces the visible toast. */
  readonly showToast: (message: string, action?: ToastAction) => void;
  readonly showError: (error: AppError) => void;
  readonly dismissToast: () => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<ToastState>(() => ({}));
  let toastCount = 0;

  function showToast(message: string, action?: ToastAction): void {
    toastCount += 1;
    store.setState({ toast: { id: toastCount, message, action } });
  }

  return {
    ...store,
    showToast,
    showError: (error) => showToast(getErrorText(error)),
    dismissToast: () => store.setState({ toast: undefined }),
  };
}
