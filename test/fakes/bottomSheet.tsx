import { useImperativeHandle, useState } from 'react';

/** Replaces the modal of the library's own Jest double, which renders its content even while closed. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? children : null;
}
