// The Park-Miller generator. Its products stay below 2^53, so every JavaScript engine computes the same sequence.
const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** Returns a pseudorandom generator whose sequence depends only on `seedText`. */
export function createRandom(seedText) {
  let state = 1
  for (const character of seedText) state = ((state + character.codePointAt(0)) * MULTIPLIER) % MODULUS

  /** Returns a number from `min` up to, but excluding, `max`. */
  function getNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS
    return min + (state / MODULUS) * (max - min)
  }

  return { getNumber, pickItem: items => items[Math.floor(getNumber(0, items.length))] }
}
