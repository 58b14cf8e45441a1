import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';

export function AlertsScreen(): ReactElement {
  return <Screen><TabHeader title="Alerts" /></Screen>;
}
