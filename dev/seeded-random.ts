export type Random = (min: number, max: number) => number;

/** Park and Miller's generator, so that the town and the benchmarks are the same every time. */
export function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}
