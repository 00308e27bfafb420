import type { ListName } from '@santun/domain/imports';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Failure } from '../../api/failure.ts';
import {
  Column,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Typography,
} from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { radius, space, themedStyles } from '../../theme/index.ts';

const STEPS = ['file', 'columns', 'check'] as const;

interface Props {
  list: ListName;
  step: (typeof STEPS)[number];
  fileName?: string;
  failure?: Failure;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({
  list,
  step,
  fileName,
  failure,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen
      title={t(`imports.${list}.import`)}
      subtitle={fileName}
      toolbar={
        <Row gap={space.sm} align="flex-start">
          {STEPS.map((name, index) => (
            <Column key={name} grow gap={6}>
              <View
                style={[
                  styles.bar,
                  index <= STEPS.indexOf(step) && styles.reached,
                ]}
              />
              <Typography variant="label" ink={name === step ? 'ink' : 'muted'}>
                {t(`imports.steps.${name}`)}
              </Typography>
            </Column>
          ))}
        </Row>
      }
      footer={
        <>
          {failure && <Notice tone="danger" text={describeFailure(failure)} />}
          {footer}
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  bar: { height: 4, borderRadius: radius.round, backgroundColor: colours.tint },
  reached: { backgroundColor: colours.primary },
}));
