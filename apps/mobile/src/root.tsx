import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from './platform/services';
import { ServicesProvider } from './platform/services-context';
import { routeContext } from './route-context';

/** The whole app. An entry point builds `services` once and passes it in. */
export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
