import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { SheetQueueContext, useNewSheetQueue } from './sheetQueue';
import { Toast, type ToastOptions } from './Toast';
import { ToastContext } from './useToast';

interface UiProviderProps {
  children: ReactNode;
}

/** Hosts the sheets and toasts of everything inside it. */
export function UiProvider({ children }: UiProviderProps): ReactElement {
  const sheetQueue = useNewSheetQueue({ isParentClosing: false });
  const [toast, setToast] = useState<{ id: number; options: ToastOptions }>();

  const showToast = useCallback((options: ToastOptions) => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options }));
  }, []);
  const dismissToast = useCallback(() => {
    setToast(undefined);
  }, []);

  return (
    <ToastContext value={showToast}>
      <SheetQueueContext value={sheetQueue}>{children}</SheetQueueContext>
      {toast && <Toast key={toast.id} {...toast.options} onDismiss={dismissToast} />}
    </ToastContext>
  );
}
