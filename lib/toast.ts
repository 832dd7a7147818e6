import { atom, useSetAtom } from "jotai";

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const toastAtom = atom<Toast | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}
