import uniqueId from 'lodash/uniqueId';
import { create } from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastStore {
  toast: { id: string; message: string; action?: ToastAction } | null;
  showToast: (message: string, action?: ToastAction) => void;
  dismissToast: () => void;
}

export const useToastStore = create<ToastStore>()((set) => ({
  toast: null,
  showToast: (message, action) => set({ toast: { id: uniqueId(), message, action } }),
  dismissToast: () => set({ toast: null }),
}));

export const { showToast, dismissToast } = useToastStore.getState();
