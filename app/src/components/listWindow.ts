import { Dimensions, type FlatListProps } from 'react-native';

type ListWindow = Pick<
  FlatListProps<unknown>,
  | 'initialNumToRender'
  | 'maxToRenderPerBatch'
  | 'updateCellsBatchingPeriod'
  | 'windowSize'
>;

/**
 * For a list of rows about this high. The first frame draws only those that fill the
 * window. Most of a batch's cost is fixed, so the rest come in a few, well ahead of the thumb.
 */
export function listWindow(rowHeight: number): ListWindow {
  const windowful = Dimensions.get('window').height / rowHeight;
  return {
    initialNumToRender: Math.ceil(0.8 * windowful),
    maxToRenderPerBatch: Math.ceil(1.5 * windowful),
    updateCellsBatchingPeriod: 500,
    windowSize: 7,
  };
}
