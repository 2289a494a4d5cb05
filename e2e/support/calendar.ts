/** For the page: moves its date by `shift` milliseconds. Playwright's clock would replace its timers too. */
export function shiftCalendar(shift) {
  const { now } = Date;
  Date.now = () => now() + shift;
  globalThis.Date = new Proxy(Date, {
    construct: (target, parts, kind) =>
      Reflect.construct(target, parts.length ? parts : [Date.now()], kind),
  });
}
