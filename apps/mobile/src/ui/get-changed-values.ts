/**
 * The values that differ from those that the form opened with. Saving only these keeps a
 * teammate's edit to another field, which may have synced while the form was open.
 */
export function getChangedValues<Values extends object>(
  values: Values,
  initialValues: Readonly<Partial<Record<keyof Values, unknown>>> | undefined,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== initialValues?.[name as keyof Values],
    ),
  ) as Partial<Values>;
}
