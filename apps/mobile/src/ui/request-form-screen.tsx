import type { ReactElement, ReactNode } from 'react';
import { Button } from './button';
import { Notice } from './notice';
import { Screen, ScreenContent, ScreenFooter } from './screen';
import { ScreenHeader } from './screen-header';
import { Text } from './text';
import type { Action } from './use-action';

interface RequestFormScreenProps {
  title: string;
  introduction: string;
  submitLabel: string;
  onSubmit: () => void;
  request: Pick<Action<[]>, 'isRunning' | 'errorMessage'>;
  isDestructive?: boolean;
  children: ReactNode;
}

/** A form that is sent to the server. A refusal stays visible above its button. */
export function RequestFormScreen({
  title,
  introduction,
  submitLabel,
  onSubmit,
  request,
  isDestructive = false,
  children,
}: RequestFormScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenContent>
        <Text color="muted">{introduction}</Text>
        {children}
      </ScreenContent>
      <ScreenFooter>
        {request.errorMessage && <Notice tone="danger" message={request.errorMessage} />}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          isBusy={request.isRunning}
          onPress={onSubmit}
        />
      </ScreenFooter>
    </Screen>
  );
}
