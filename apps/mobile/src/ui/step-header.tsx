import type { ReactElement } from 'react';
import { ScreenHeader } from './screen-header';
import { Text } from './text';

interface StepHeaderProps {
  title: string;
  stepNumber: 1 | 2;
  onBack?: () => void;
}

/** The header of a form with two steps. */
export function StepHeader({ stepNumber, ...headerProps }: StepHeaderProps): ReactElement {
  return (
    <ScreenHeader {...headerProps}>
      <Text variant="caption" color="muted" maxScale={1.3}>
        {`Step ${stepNumber} of 2`}
      </Text>
    </ScreenHeader>
  );
}
