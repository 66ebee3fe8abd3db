const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park–Miller generator: one positive `seed` gives one sequence. */
export const createSeededRandom = seed => {
  // Two steps spread consecutive small seeds over the range.
  let state = (seed * MULTIPLIER * MULTIPLIER) % MODULUS;
  const next = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return {next, pick: options => options[Math.floor(next() * options.length)]};
};
