import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { fills, type Accent } from '@/constants/colors';

const SHOWN_MS = 5000;

const useToast = create<{ toast: { text: string; accent: Accent } | null }>(() => ({
  toast: null,
}));

export function showToast(text: string, accent: Accent = 'primary'): void {
  useToast.setState({ toast: { text, accent } });
}

export function Toasts(): ReactElement {
  const { toast } = useToast();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div className="toasts" aria-live="polite">
      {toast && <p style={{ background: fills[toast.accent] }}>{toast.text}</p>}
    </div>
  );
}
