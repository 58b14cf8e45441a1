import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';

export function SignInScreen(): ReactElement {
  return <Screen><TabHeader title="Sign in" /></Screen>;
}
