import { createContext, useContext, useEffect, useId } from 'react';
import { type ModalProps, Modal as WebModal } from 'react-native';
import { create } from 'zustand';

const FRONT_ID = 'front-dialog';

export const OPENS_DIALOG = { 'aria-haspopup': 'dialog', 'aria-controls': FRONT_ID };

const useOpened = create<{ ids: string[] }>(() => ({ ids: [] }));
const Parent = createContext<string | null>(null);

/** react-native-web takes the role from a covered dialog, and leaves its content for screen readers to stray into. */
export function Modal(props: ModalProps) {
  const id = useId();
  const parent = useContext(Parent);
  // Mounted together, the inner one would be counted first, and so as covered.
  const mayOpen = useOpened(({ ids }) => parent === null || ids.includes(parent));
  const isCovered = useOpened(({ ids }) => ids.slice(0, -1).includes(id));
  useEffect(() => {
    if (!mayOpen) return;
    useOpened.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpened.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, mayOpen]);
  return (
    <Parent value={id}>
      {mayOpen && <WebModal {...props} {...(isCovered ? { 'aria-hidden': true } : { id: FRONT_ID })} />}
    </Parent>
  );
}
