import { useState, type ReactNode } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface SheetRowProps extends Omit<ListRowProps, 'onPress' | 'isSelected'> {
  sheetTitle?: string;
  children(closeSheet: () => void): ReactNode;
}

/** A row that opens a sheet. The content is mounted only while the sheet is open. */
export function SheetRow({ sheetTitle, children, ...rowProps }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={sheetTitle ?? rowProps.title}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}
