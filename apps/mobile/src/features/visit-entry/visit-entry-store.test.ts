import { describe, expect, it } from 'vitest';
import { VisitEntryStore } from './visit-entry-store';

const VISITED_AT = '2026-10-06T14:00:00.000Z';
const FOCUS = { sectionId: 'outside', rowKey: 'air:outside', fieldName: 'temp_f' } as const;

function createStore() {
  return new VisitEntryStore(
    { visitId: 'visit', visitedAt: VISITED_AT, meter: '', entries: {} },
    FOCUS,
  );
}

function createCapture(capturedAt = VISITED_AT) {
  return {
    texts: { temp_f: '78', rh: '52' },
    auto: { serial: 'TG-1', equipmentId: null, capturedAt },
  };
}

function pressKeys(store, keys) {
  for (const key of keys.split(' ')) store.pressKey(key);
}

const getText = (store) => store.getState().draft.entries[FOCUS.rowKey]?.texts.temp_f;

describe('VisitEntryStore', () => {
  it.each([
    ['7 0 . 5', '70.5'],
    ['. 5', '0.5'],
    ['0 7', '7'],
    ['1 . . 2', '1.2'],
    ['1 2 3 4', '123'],
    ['4 sign', '-4'],
    ['4 sign sign', '4'],
    ['7 8 backspace', '7'],
  ])('turns the keys %s into %s', (keys, expected) => {
    const store = createStore();

    pressKeys(store, keys);

    expect(getText(store)).toBe(expected);
  });

  it('replaces a value with the first digit after focusing it', () => {
    const store = createStore();
    pressKeys(store, '7 8');

    store.focusField(FOCUS);
    pressKeys(store, '6');

    expect(getText(store)).toBe('6');
  });

  it('keeps a typed value when a unit reports', () => {
    const store = createStore();
    pressKeys(store, '6 5');

    store.fillFromUnit(FOCUS.rowKey, createCapture());

    expect(getText(store)).toBe('65');
  });

  it('ignores a capture from a day after the visit', () => {
    const store = createStore();

    store.fillFromUnit(FOCUS.rowKey, createCapture('2026-10-07T14:00:00.000Z'));

    expect(getText(store)).toBeUndefined();
  });

  it('drops a capture when the visit is moved to the day before', () => {
    const store = createStore();
    store.fillFromUnit(FOCUS.rowKey, createCapture());

    store.setDetails({ visitedAt: '2026-10-05T14:00:00.000Z', meter: '' });

    expect(getText(store)).toBeUndefined();
  });
});
