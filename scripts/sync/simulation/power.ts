export class Crash extends Error {}

/** Every statement, file operation and request of a phone takes one `step`, so it can die at any of them. */
export function createPower(onCrash: () => void) {
  let stepsLeft = Infinity;
  return {
    failAfter(steps: number) {
      stepsLeft = steps;
    },
    isDead: () => stepsLeft < 0,
    step() {
      stepsLeft -= 1;
      if (stepsLeft < 0) {
        onCrash();
        throw new Crash();
      }
    },
  };
}

export type Power = ReturnType<typeof createPower>;
