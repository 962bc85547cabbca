import { useState } from 'react';

export interface SheetItem<Item> {
  /** Kept after `close`, so that the sheet has its content while it slides out. */
  item: Item | null;
  isOpen: boolean;
  open(item: Item): void;
  close(): void;
}

/** Tracks the list item that a sheet shows. */
export function useSheetItem<Item>(): SheetItem<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    item,
    isOpen,
    open(openedItem) {
      setItem(openedItem);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
