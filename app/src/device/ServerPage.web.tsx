import type { ReactElement } from 'react';
import type { ServerPageProps } from './ServerPage.tsx';

export function ServerPage({ url, title }: ServerPageProps): ReactElement {
  return <iframe src={url} title={title} style={{ flex: 1, border: 0 }} />;
}
