import { useState } from 'react';

/**
 * Shows the latest requested value until its command ends, and the unit's reported value from
 * then on. After a failed command the control therefore reverts.
 */
export function useOptimisticSetting<Value>(
  reportedValue: Value,
  sendValue: (value: Value) => Promise<unknown>,
): [Value, (value: Value) => void] {
  const [pendingRequest, setPendingRequest] = useState<{ value: Value } | null>(null);

  function requestValue(value: Value): void {
    const request = { value };
    setPendingRequest(request);
    void sendValue(value).finally(() =>
      setPendingRequest((latestRequest) => (latestRequest === request ? null : latestRequest)),
    );
  }

  return [pendingRequest ? pendingRequest.value : reportedValue, requestValue];
}
