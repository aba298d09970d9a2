/** Returns a seeded source of uniform numbers from −1 to 1 (Park–Miller). */
export function createRandom(seed = 1): () => number {
  let state = seed;
  return () => {
    state = (state * 16807) % 2147483647;
    return (2 * state) / 2147483647 - 1;
  };
}
