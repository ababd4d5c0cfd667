import type { ReactElement, ReactNode } from 'react';
import { colors, type Tone } from '../../theme';
import type { IconName } from '../../types/presentation';
import { ButtonRow } from '../controls/ButtonRow';
import { AppText } from '../display/AppText';
import { CardHeader } from '../display/CardHeader';
import { SheetPanel } from '../layout/SheetPanel';

type Props = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
};

export function ScanNotice({ message, children, ...headerProps }: Props): ReactElement {
  return (
    <SheetPanel>
      <CardHeader {...headerProps} titleVariant="section" />
      <AppText variant="bodyLarge" color={colors.textSecondary}>
        {message}
      </AppText>
      <ButtonRow>{children}</ButtonRow>
    </SheetPanel>
  );
}
