/** For the page: counts the questions that its database has yet to answer. */
export function watchDatabase() {
  const { Worker } = globalThis;
  globalThis.unanswered = 0;
  globalThis.Worker = class extends Worker {
    constructor(url, options) {
      super(url, options);
      this.weight = Number(/database/.test(options?.name));
      this.addEventListener(
        'message',
        () => (globalThis.unanswered -= this.weight),
      );
    }
    postMessage(...message) {
      globalThis.unanswered += this.weight;
      super.postMessage(...message);
    }
  };
}

async function untilRead() {
  const end = performance.now() + 120;
  while (globalThis.unanswered && performance.now() < end) {
    await new Promise(resolve => setTimeout(resolve, 4));
  }
}

/** Waits until the page has drawn two frames in a row with nothing left to read. */
export const settled = page =>
  page.evaluate(async () => {
    for (let quiet = 0; quiet < 2;) {
      await new Promise(resolve =>
        requestAnimationFrame(() => setTimeout(resolve)),
      );
      quiet = globalThis.unanswered ? 0 : quiet + 1;
    }
  });

/**
 * A tap reads for up to 100 ms before it opens a screen. This locator's taps wait for that,
 * so that the next step cannot find a namesake on the screen that is being left.
 */
export function withPatientTaps(locator) {
  const [click, nth] = [locator.click.bind(locator), locator.nth.bind(locator)];
  return Object.assign(locator, {
    async click(options) {
      await click(options);
      // A tap may also reload the page.
      await locator
        .page()
        .evaluate(untilRead)
        .catch(() => {});
    },
    nth: index => withPatientTaps(nth(index)),
    first: () => locator.nth(0),
    last: () => locator.nth(-1),
  });
}
