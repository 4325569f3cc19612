import { useEffect, useId } from 'react';
import { useOverlays } from '../../store/overlays';
import { Dialog } from './Dialog';
import { Toast } from './Toast';

/**
 * Hosts the dialog and the toast. The root and each sheet mount one, and only the last one mounted
 * renders, because iOS cannot draw above a modal from outside it.
 */
export function Overlays() {
  const id = useId();
  const { hostIds, dialog, toast } = useOverlays();

  useEffect(() => {
    useOverlays.setState((state) => ({ hostIds: [...state.hostIds, id] }));
    return () =>
      useOverlays.setState((state) => ({
        hostIds: state.hostIds.filter((hostId) => hostId !== id),
      }));
  }, [id]);

  if (hostIds.at(-1) !== id) return null;
  return (
    <>
      {dialog && <Dialog {...dialog} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
