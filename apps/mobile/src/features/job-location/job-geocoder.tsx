export function JobGeocoder(): null {
  return null;
}
