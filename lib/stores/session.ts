import { create } from 'zustand';

/** The token is undefined until it has been read from storage, and null when signed out. */
export const useSessionStore = create<{ token: string | null | undefined }>(() => ({
  token: undefined,
}));
