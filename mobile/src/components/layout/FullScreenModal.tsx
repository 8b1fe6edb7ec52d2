import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StackScreen } from './StackScreen';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Covers the screen while it is mounted, for content that belongs to the screen beneath. */
export function FullScreenModal({ title, onClose, children }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StackScreen isModal title={title} onBack={onClose}>
        {children}
      </StackScreen>
    </Modal>
  );
}
