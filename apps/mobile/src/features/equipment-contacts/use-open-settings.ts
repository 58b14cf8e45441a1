import { useServices } from '../../platform/services-context';
import { useAction } from '../../ui/use-action';

export function useOpenSettings(): () => void {
  const { linking } = useServices();
  return useAction(() => linking.openSettings()).run;
}
