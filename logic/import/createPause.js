const LONGEST_TURN_MS = 80;

/** A long job awaits this often. Now and then it lets the screen draw and answer taps. */
export function createPause() {
  let turnStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - turnStart) > LONGEST_TURN_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      turnStart = Date.now();
    }
  };
}
