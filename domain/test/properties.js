import fc from 'fast-check';

/** A property test with a fixed seed, so that a failure repeats. */
export const forAll = (arbitraries, check, numRuns = 300) =>
  fc.assert(fc.property(...arbitraries, check), { seed: 20270106, numRuns });
