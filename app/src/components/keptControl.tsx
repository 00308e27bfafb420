import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

/** For a control whose other props are plain data. It is drawn again only when they differ. */
export function keptControl<Props extends { onChange: (value: never) => void }>(
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const Kept = memo<Props>(Control, isEqual);
  return function KeptControl(props) {
    return <Kept {...props} onChange={useLatestCallback(props.onChange)} />;
  };
}
