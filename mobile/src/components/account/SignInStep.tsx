import type { ReactElement, ReactNode } from 'react';
import { Column, Text } from '../common';

interface SignInStepProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function SignInStep({ title, subtitle, children }: SignInStepProps): ReactElement {
  return (
    <Column gap={16}>
      <Column gap={2}>
        <Text role="heading" variant="header">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
