import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { SheetQueue } from './SheetQueue';
import { Toast, type ToastOptions } from './Toast';
import { ToastContext } from './useToast';

interface UiProviderProps {
  children: ReactNode;
}

/** Hosts the sheets and toasts of everything inside it. */
export function UiProvider({ children }: UiProviderProps): ReactElement {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions }>();

  const showToast = useCallback((options: ToastOptions) => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, options }));
  }, []);
  const dismissToast = useCallback(() => {
    setToast(undefined);
  }, []);

  return (
    <ToastContext value={showToast}>
      <SheetQueue>{children}</SheetQueue>
      {toast && <Toast key={toast.id} {...toast.options} onDismiss={dismissToast} />}
    </ToastContext>
  );
}
