/** Multiplies the run count of each fuzz test. `npm run faults:fuzz` raises it. */
export const FUZZ_SCALE = Number(process.env.FUZZ_SCALE ?? 1);
