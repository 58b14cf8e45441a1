import type { UnitCommand, UnitReply } from '@drying/protocol/unit-profile';
import type { ControlSession } from '../../bluetooth/control-session';
import { UnitError, type UnitErrorCode } from '../../bluetooth/unit-error';
import { useServices } from '../../platform/services-context';
import { showToast } from '../../ui/toast';

const FAILURE_DETAILS: Record<UnitErrorCode, string> = {
  operation_failed: 'The unit did not get the command. Move closer and try again.',
  disconnected: 'The connection was lost. Try again once it is back.',
  timeout: 'The unit did not answer. Try again once it has reconnected.',
  rejected: 'The unit refused the command.',
  invalid_payload: 'The unit’s answer could not be read.',
};

/** Resolves to null after a failure, which it shows as a toast under `failureTitle`. */
export type SendCommand = (command: UnitCommand, failureTitle: string) => Promise<UnitReply | null>;

export function useSendCommand(controlSession: ControlSession): SendCommand {
  const { haptics } = useServices();
  return async (command, failureTitle) => {
    try {
      return await controlSession.sendCommand(command);
    } catch (error) {
      if (!(error instanceof UnitError)) throw error;
      haptics.playError();
      showToast('danger', failureTitle, error.unitMessage || FAILURE_DETAILS[error.code]);
      return null;
    }
  };
}
