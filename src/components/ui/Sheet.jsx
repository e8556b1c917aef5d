import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useModalQueue } from '@/hooks/useModalQueue';

import { SheetPanel } from './SheetPanel';
import { ModalErrorToast } from './ToastHost';

const SetChildPanelContext = createContext(null);

function SheetModal(panelProps) {
  const [childPanelProps, setChildPanelProps] = useState(null);
  const { title, onClose } = childPanelProps ?? panelProps;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SetChildPanelContext value={setChildPanelProps}>
          <SheetPanel {...panelProps} isCovered={childPanelProps !== null} />
        </SetChildPanelContext>
        {childPanelProps && <SheetPanel {...childPanelProps} />}
        <ModalErrorToast />
      </GestureHandlerRootView>
    </Modal>
  );
}

function RootSheet(panelProps) {
  // A KeyboardAvoidingView that mounts while the keyboard is open does not avoid it.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return useModalQueue() ? <SheetModal {...panelProps} /> : null;
}

// It shares its parent's modal: when nested modals unmount together, iOS leaves the outer one blocking the screen.
function ChildSheet(panelProps) {
  const setChildPanelProps = useContext(SetChildPanelContext);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setChildPanelProps(null);
  }, [setChildPanelProps]);
  useLayoutEffect(() => setChildPanelProps(panelProps), [setChildPanelProps, panelProps]);
  return null;
}

/**
 * A bottom sheet whose children scroll above a pinned `footer`. Children are mounted only while it is visible.
 * A sheet opens on top of another only as its child, one level deep; otherwise it waits for the other to close.
 * Closing is not animated, because iOS cannot present the next modal until the last one is gone.
 */
export function Sheet({ isVisible, ...panelProps }) {
  const isChild = useContext(SetChildPanelContext) !== null;
  if (!isVisible) return null;
  return isChild ? <ChildSheet {...panelProps} /> : <RootSheet {...panelProps} />;
}
