import { create } from 'zustand';

export const useOverlays = create(() => ({ toast: null, dialog: null, hostIds: [] }));

export const showToast = (message, tone = 'good') =>
  useOverlays.setState({ toast: { message, tone } });

/** Shows `{ title, message, confirmLabel?, destructive? }`. Resolves to true if confirmed. */
export const showDialog = (dialog) =>
  new Promise((resolve) => {
    const onClose = (isConfirmed) => {
      useOverlays.setState({ dialog: null });
      resolve(isConfirmed);
    };
    useOverlays.setState({ dialog: { ...dialog, onClose } });
  });
