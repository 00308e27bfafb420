import { noop } from 'es-toolkit';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Emitter } from '../api/Emitter.ts';
import { Layer } from '../device/Layer';
import { noteUse } from '../redux/idleLock.ts';

/** What stands in place of everything while the device is locked. */
export const CoverContext = createContext<ReactNode>(null);

const layers = new Set<number>();
const layersChanged = new Emitter<void>();
let layersMade = 0;

function useIsTopLayer(): boolean {
  const [layer] = useState(() => ++layersMade);
  useLayoutEffect(() => {
    layers.add(layer);
    layersChanged.emit();
    return () => {
      layers.delete(layer);
      layersChanged.emit();
    };
  }, [layer]);
  return useSyncExternalStore(
    layersChanged.listen,
    () => layer >= Math.max(...layers),
  );
}

function noteTouch(): boolean {
  noteUse();
  return false;
}

/**
 * Wraps the app, and each sheet. It hides its children without unmounting them,
 * so nothing typed is lost. Only the top one draws the cover, so that a sheet
 * which opens behind the lock cannot come to lie over it.
 */
export function Veil({ children }: { children: ReactNode }): ReactElement {
  const cover = use(CoverContext);
  const isTop = useIsTopLayer();
  const isHidden = cover !== null;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        onStartShouldSetResponderCapture={noteTouch}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && isTop && (
        <Layer isAboveAll label="Santun" onBack={noop}>
          {cover}
        </Layer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    // Also keeps it from a browser's Tab key, find and select-all.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
