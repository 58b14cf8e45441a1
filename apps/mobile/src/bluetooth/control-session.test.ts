import { describe, expect, it, vi } from 'vitest';
import {
  advanceTime,
  connectControlSession,
  createControlSession,
  installFakeTimers,
  NO_ACTIVITY,
  settlePromise,
} from '../../../../test/support/bluetooth';

const QUIET_ON = { cmd: 'quiet', value: true } as const;
const POWER_OFF = { cmd: 'power', value: false } as const;

installFakeTimers();

describe('connecting', () => {
  it('finds the unit by its serial and reports its status', async () => {
    const { getState } = await connectControlSession();

    expect(getState()).toMatchObject({ phase: 'connected', status: { rh: 27, fw: '2.3.1' } });
  });

  it('stops the scan once the unit is found', async () => {
    const { bluetooth } = await connectControlSession();

    expect(bluetooth.getActivity().isScanning).toBe(false);
  });

  it('reports a unit that a whole scan does not find as out of range', async () => {
    const { unit, session, getState } = createControlSession();
    unit.radio.isInRange = false;

    session.connect();
    await advanceTime(15_000);

    expect(getState().phase).toBe('out_of_range');
  });

  it('connects at the second attempt', async () => {
    const { bluetooth, session, getState } = createControlSession();
    vi.spyOn(bluetooth, 'connectToDevice').mockRejectedValueOnce(new Error('GATT error 133'));

    session.connect();
    await advanceTime(3_000);

    expect(getState().phase).toBe('connected');
  });

  it('stops retrying after three connection timeouts', async () => {
    const { session, getState } = createControlSession({ connectionLatencyMs: 60_000 });

    session.connect();
    await advanceTime(20_000);

    expect(getState().phase).toBe('connect_failed');
  });

  it('reports a unit whose status stays malformed', async () => {
    const { unit, session, getState } = createControlSession();
    unit.radio.statusOverride = '{"power":"yes"}';

    session.connect();
    await advanceTime(5_000);

    expect(getState().phase).toBe('unreadable');
  });

  it('reconnects by itself after a lost connection', async () => {
    const { bluetooth, unit, getState } = await connectControlSession();

    bluetooth.disconnectUnit(unit);
    await advanceTime(0);
    expect(getState()).toMatchObject({ phase: 'connecting', status: { rh: 27 } });
    await advanceTime(2_000);
    expect(getState().phase).toBe('connected');
  });

  it('reconnects when Bluetooth is switched back on', async () => {
    const { bluetooth, getState } = await connectControlSession();
    bluetooth.setAdapterState('PoweredOff');
    await advanceTime(60_000);
    expect(getState().phase).toBe('off');

    bluetooth.setAdapterState('PoweredOn');
    await advanceTime(2_000);

    expect(getState().phase).toBe('connected');
  });

  it.each([0, 700, 1_150, 8_000])('leaves nothing running when ended at %i ms', async (ms) => {
    const { bluetooth, session } = createControlSession();
    session.connect();
    await advanceTime(ms);

    session.disconnect();
    await advanceTime(0);

    expect(bluetooth.getActivity()).toEqual(NO_ACTIVITY);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('notifications', () => {
  it.each([23, 185, 517])('delivers a long status at an MTU of %i', async (maxMtu) => {
    const { unit, getState } = await connectControlSession({ maxMtu });

    unit.state.alerts = ['Pump hose blocked', 'Coil sensor disconnected'];
    await advanceTime(5_000);

    expect(getState().status?.alerts).toEqual(['Pump hose blocked', 'Coil sensor disconnected']);
  });

  it('stops showing values as live when the status turns malformed', async () => {
    const { unit, getState } = await connectControlSession();

    unit.radio.statusOverride = 'null';
    await advanceTime(10_000);

    expect(getState().phase).toBe('unreadable');
  });
});

describe('commands', () => {
  it('reports the new state without waiting for a notification', async () => {
    const { session, getState } = await connectControlSession();

    await settlePromise(session.sendCommand(QUIET_ON), 100);

    expect(getState().status?.quiet).toBe(true);
  });

  it('reads a reply that the MTU truncated', async () => {
    const { session } = await connectControlSession({ maxMtu: 23 });

    const reply = await settlePromise(session.sendCommand({ cmd: 'diagnostics', value: null }));

    expect(reply).toHaveProperty('results.length', 5);
  });

  it('gives each of two concurrent commands its own reply', async () => {
    const { session } = await connectControlSession();

    const replies = await settlePromise(
      Promise.all([
        session.sendCommand({ cmd: 'diagnostics', value: null }),
        session.sendCommand(QUIET_ON),
      ]),
    );

    expect(replies).toEqual([{ ok: true, results: expect.any(Array) }, { ok: true }]);
  });

  it.each([
    ['write_error', { code: 'operation_failed' }],
    ['rejection', { code: 'rejected', unitMessage: 'Control panel is locked' }],
    ['no_reply', { code: 'timeout' }],
  ] as const)('fails within 3 s on %s', async (writeFault, expectedError) => {
    const { unit, session } = await connectControlSession();
    unit.radio.writeFault = writeFault;

    expect(await settlePromise(session.sendCommand(QUIET_ON), 3_000)).toMatchObject(expectedError);
  });

  it('closes the link after a timeout, so that a late reply answers no other command', async () => {
    const { bluetooth, unit, session } = await connectControlSession();
    unit.radio.writeFault = 'no_reply';

    await settlePromise(session.sendCommand(QUIET_ON), 3_000);

    expect(bluetooth.getActivity().connectionCount).toBe(0);
  });

  it('fails a command in flight when the link drops', async () => {
    const { bluetooth, unit, session } = await connectControlSession();
    const outcome = session.sendCommand(QUIET_ON).catch((error) => error);
    await advanceTime(10);

    bluetooth.disconnectUnit(unit);

    expect(await outcome).toMatchObject({ code: 'disconnected' });
  });
});

describe('attribution of a power change', () => {
  it('marks the status that follows a power command', async () => {
    const { session, onContact } = await connectControlSession();

    await settlePromise(session.sendCommand(POWER_OFF));

    expect(onContact.mock.lastCall).toMatchObject([{ status: { power: false } }, true]);
  });

  it('marks a command that the unit executed although its reply was lost', async () => {
    const { unit, session, onContact } = await connectControlSession();
    unit.radio.writeFault = 'no_reply';
    await settlePromise(session.sendCommand(POWER_OFF), 3_000);

    unit.state.power = false;
    await advanceTime(2_000);

    expect(onContact.mock.lastCall).toMatchObject([{ status: { power: false } }, true]);
  });

  it('does not mark a unit that stops after it refused the command', async () => {
    const { unit, session, onContact } = await connectControlSession();
    unit.radio.writeFault = 'rejection';
    await settlePromise(session.sendCommand(POWER_OFF));

    unit.state.power = false;
    await advanceTime(3_000);

    expect(onContact.mock.lastCall).toMatchObject([{ status: { power: false } }, false]);
  });

  it('does not mark a unit that stops after an unanswered command had no effect', async () => {
    const { unit, session, onContact } = await connectControlSession();
    unit.radio.writeFault = 'no_reply';
    await settlePromise(session.sendCommand(POWER_OFF), 5_000);

    unit.state.power = false;
    await advanceTime(5_000);

    expect(onContact.mock.lastCall).toMatchObject([{ status: { power: false } }, false]);
  });
});
