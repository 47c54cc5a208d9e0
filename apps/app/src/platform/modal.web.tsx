import { useEffect, useId } from 'react';
import { type ModalProps, Modal as WebModal } from 'react-native';
import { create } from 'zustand';

const FRONT_ID = 'front-dialog';

export const OPENS_DIALOG = { 'aria-haspopup': 'dialog', 'aria-controls': FRONT_ID };

const useOpened = create<{ ids: string[] }>(() => ({ ids: [] }));

/** react-native-web takes the role from a covered dialog, and leaves its content for screen readers to stray into. */
export function Modal(props: ModalProps) {
  const id = useId();
  const isCovered = useOpened(({ ids }) => ids.slice(0, -1).includes(id));
  useEffect(() => {
    useOpened.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpened.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return <WebModal {...props} {...(isCovered ? { 'aria-hidden': true } : { id: FRONT_ID })} />;
}
