import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface LayerProps {
  label?: string;
  /** Also over the camera, a picker or the share sheet. */
  isAboveAll?: boolean;
  /** Android's Back, or a browser's Escape. */
  onBack: () => void;
  children: ReactNode;
}

export function ModalLayer({
  label,
  onBack,
  children,
}: LayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
