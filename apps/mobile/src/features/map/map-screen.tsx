import type { ReactElement } from 'react';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';

export function MapScreen(): ReactElement {
  return <Screen><TabHeader title="Map" /></Screen>;
}
