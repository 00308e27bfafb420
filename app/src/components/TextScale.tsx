import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  ThemeContext,
  themeOf,
  useDeviceTheme,
  useTheme,
} from '../theme/index.ts';

const MOST_IN_TIGHT_PLACES = 1.3;

const DeviceThemeContext = createContext(themeOf(false, 1));

/** Gives the whole app the device's colours and size of text. */
export function DeviceTheme({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <DeviceThemeContext value={useDeviceTheme()}>
      <FullText>{children}</FullText>
    </DeviceThemeContext>
  );
}

/** For pinned bars, which would crowd the content out, and for grids, which cannot wrap. */
export function TightText({ children }: { children: ReactNode }): ReactElement {
  const { isDark, textScale } = useTheme();
  return (
    <ThemeContext
      value={themeOf(isDark, Math.min(textScale, MOST_IN_TIGHT_PLACES))}
    >
      {children}
    </ThemeContext>
  );
}

/** Undoes `TightText`, for a sheet that opens from such a place. */
export function FullText({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={use(DeviceThemeContext)}>{children}</ThemeContext>
  );
}
