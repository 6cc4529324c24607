/** Returns a seeded pseudorandom generator (32-bit xorshift). */
export function createRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1) || 1;

  function nextFraction() {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }

  const nextInteger = (upperBound) => Math.floor(nextFraction() * upperBound);

  return {
    nextFraction,
    nextInteger,
    pickElement: (elements) => elements[nextInteger(elements.length)],
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInteger(16).toString(16)),
  };
}
