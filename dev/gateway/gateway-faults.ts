/** What the simulated gateway's controls can change. The dev server and the dev panel share it. */
import { z } from 'zod';

export const GATEWAY_CONTROL_PATH = '/dev/gateway';

export const gatewayFaultsSchema = z.object({
  isBreakerTripped: z.boolean(),
  isHumid: z.boolean(),
  isUnitMoved: z.boolean(),
  isSilent: z.boolean(),
});
export type GatewayFaults = z.infer<typeof gatewayFaultsSchema>;
