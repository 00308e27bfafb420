import { useEffect, useState, type ReactElement } from 'react';
import { FullWindowOverlay } from 'react-native-screens';
import { ModalLayer, type LayerProps } from './ModalLayer.tsx';

let openLayers = 0;

/**
 * iOS never shows a modal that opens beside another, and freezes if two close
 * together. So only the first layer is one, which lets a picker open over it.
 */
export function Layer(props: LayerProps): ReactElement {
  const [isFirst] = useState(openLayers === 0);
  useEffect(() => {
    openLayers++;
    return () => void openLayers--;
  }, []);
  return isFirst && !props.isAboveAll ? (
    <ModalLayer {...props} />
  ) : (
    <FullWindowOverlay>{props.children}</FullWindowOverlay>
  );
}
