import { create } from 'zustand';

/** `isApiReachable` reflects the latest HTTP request. */
export const useConnection = create(() => ({
  isApiReachable: true,
  socket: null,
  isSocketConnected: false,
}));
