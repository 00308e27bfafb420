import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { reportCrash } from '../device/crashReports.ts';
import { i18n } from '../i18n/i18n.ts';
import { useTheme } from '../theme/index.ts';
import { Button } from './Button.tsx';
import { EmptyState } from './EmptyState.tsx';
import { Column } from './Layout.tsx';

export function Breakdown({
  hint,
  children,
}: {
  hint: string;
  children?: ReactNode;
}): ReactNode {
  const backgroundColor = useTheme().colours.canvas;
  return (
    <Column grow style={{ justifyContent: 'center', backgroundColor }}>
      <EmptyState
        glyph={TriangleAlert}
        tone="warning"
        title={i18n.t('common.crashed')}
        hint={hint}
      >
        {children}
      </EmptyState>
    </Column>
  );
}

interface State {
  hasCrashed: boolean;
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Breakdown hint={i18n.t('common.crashedHint')}>
        <Button
          label={i18n.t('common.retry')}
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </Breakdown>
    );
  }
}
