import { create } from 'zustand';

const TOAST_MS = 2500;

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string) {
  clearTimeout(timer);
  useToast.setState({ message });
  timer = setTimeout(() => useToast.setState({ message: null }), TOAST_MS);
}
