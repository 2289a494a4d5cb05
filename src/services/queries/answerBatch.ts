const LONGEST_DELAY = 30;

/** Holds answers back for a moment while other reads are under way, so that a screen renders once for them all. */
export function createAnswerBatch() {
  const ready = new Set<() => void>();
  let underWay = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function deliver() {
    clearTimeout(timer);
    timer = undefined;
    const answers = [...ready];
    ready.clear();
    answers.forEach(tell => tell());
  }

  /** Calls `tell` once `reading` is done. That must not reject. */
  return (reading: Promise<unknown>, tell: () => void) => {
    underWay++;
    void reading.then(() => {
      ready.add(tell);
      if (--underWay) {
        timer ??= setTimeout(deliver, LONGEST_DELAY);
      } else {
        deliver();
      }
    });
  };
}

export type AnswerBatch = ReturnType<typeof createAnswerBatch>;
