import { createStore } from 'zustand/vanilla';

/** An object, so that showing the same text again restarts the timer. */
export const toastStore = createStore<{ toast: { message: string } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string): void {
  toastStore.setState({ toast: { message } });
}
