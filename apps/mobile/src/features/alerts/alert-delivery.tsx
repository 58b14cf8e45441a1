export function AlertDelivery(): null {
  return null;
}
