/** A later value of one of these replaces the earlier, whichever device set it. */
const SINGLE = ['rating', 'price', 'time', 'place'];

/** A pattern is the start of a fact, with `*` for any subject. */
export const matching = (facts, patterns) =>
  [...facts].filter(fact =>
    patterns.some(pattern =>
      `${fact} `.startsWith(`${pattern.replace('*', fact.split(' ')[0])} `),
    ),
  );

export const without = (facts, others) => {
  const excluded = new Set(others);
  return [...facts].filter(fact => !excluded.has(fact));
};

/** The model: the facts that the app has acknowledged on any device, and that nobody has taken back since. */
export function createLedger() {
  let owed = [];
  const voided = [];
  /** If one of these is given again, another device may hear first that it was taken. */
  const takenBefore = new Set();

  function release(patterns) {
    owed = without(owed, matching(owed, patterns));
  }

  return {
    /** Checks a device's facts before and after a deed, as actions.ts describes one. */
    note(before, after, { gives = [], takes = [], voids = [], yields }) {
      const lost = without(before, after);
      expect({ lost: without(lost, matching(lost, takes)) }).toEqual({
        lost: [],
      });
      expect({
        notShown: gives.filter(pattern => !matching(after, [pattern]).length),
      }).toEqual({ notShown: [] });

      for (const fact of yields ? [] : lost) {
        takenBefore.add(fact);
        const [subject, field] = fact.split(' ');
        const replaced = SINGLE.includes(field) ? `${subject} ${field}` : fact;
        release([field === 'entry' ? subject : replaced]);
      }
      voided.push(...voids);
      owed.push(...matching(without(after, before), gives));
      release(voided);
      // Text that lost to another edit is offered back on the device that met both.
      const excused = [...takenBefore, ...matching(lost, ['* word'])];
      expect({
        lost: without(lost, excused).filter(fact => owed.includes(fact)),
      }).toEqual({ lost: [] });
      // So may what an import has corrected.
      if (!takes.includes('*')) {
        lost.forEach(fact => takenBefore.add(fact));
      }
    },
    expectAllAmong: facts =>
      expect({ onNoDevice: without(owed, facts) }).toEqual({ onNoDevice: [] }),
  };
}
