import type { Session } from '@drying/mobile/src/session/session';
import type { JobRecords } from '@drying/protocol/tables';
import type { Random } from '../../random';

export interface ActionContext {
  session: Session;
  random: Random;
  /** One of the phone's jobs. */
  records: JobRecords;
}

export interface Action {
  weight: number;
  run(context: ActionContext): Promise<unknown>;
}

/** An action on one random item. It does nothing when `listItems` returns none. */
export function createItemAction<Item>(
  weight: number,
  listItems: (records: JobRecords) => readonly Item[],
  run: (item: Item, context: ActionContext) => Promise<unknown>,
): Action {
  return {
    weight,
    async run(context) {
      const item = context.random.pickItem(listItems(context.records));
      if (item !== undefined) await run(item, context);
    },
  };
}
