import { createContext, use } from 'react';

import type { ToastOptions } from './Toast';

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast must be called inside UiProvider');
  return showToast;
}
