import { atom } from 'jotai';

export interface Toast {
  id: number;
  message: string;
  kind: 'error' | 'success';
}

export const toastAtom = atom<Toast | null>(null);

/** Shows a translated `message` above every screen, but not above an open Sheet. */
export const showToastAtom = atom(
  null,
  (get, set, message: string, kind: Toast['kind'] = 'error') => {
    set(toastAtom, { id: (get(toastAtom)?.id ?? 0) + 1, message, kind });
  },
);
