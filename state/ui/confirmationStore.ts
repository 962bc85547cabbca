import { createStore } from 'zustand/vanilla';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Something to do first. Choosing it declines the confirmation. */
  alternative?: { label: string; onPress(): void };
}

interface ConfirmationState {
  /** Kept after the answer, so that the sheet has its text while it closes. */
  confirmation: Confirmation | null;
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const confirmationStore = createStore<ConfirmationState>(() => ({
  confirmation: null,
  resolve: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  confirmationStore.getState().resolve?.(isConfirmed);
  confirmationStore.setState({ resolve: null });
}

/** Asks the user in a sheet, and resolves to whether they confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => confirmationStore.setState({ confirmation, resolve }));
}
