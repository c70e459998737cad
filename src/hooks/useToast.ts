import { createContext, use } from 'react';

export const ToastContext = createContext<{ show(text: string): void } | null>(
  null,
);

export function useToast() {
  const toast = use(ToastContext);
  if (!toast) {
    throw new Error('useToast needs a ToastProvider above it');
  }
  return toast;
}
