import type { Device } from '@/types/platform';

/**
 * Makes a burst of requests into one piece of work. A phone stops the timers of an app in the
 * background, so there, and on the way there, the work does not wait.
 */
export function whenQuiet(
  device: Pick<Device, 'onBackground' | 'onForeground'>,
  quietTime: number,
  work: () => unknown,
) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let inFront = true;

  function run() {
    clearTimeout(timer);
    timer = undefined;
    work();
  }

  const subscriptions = [
    device.onForeground(() => (inFront = true)),
    device.onBackground(() => {
      inFront = false;
      if (timer !== undefined) {
        run();
      }
    }),
  ];

  return {
    request() {
      if (inFront) {
        clearTimeout(timer);
        timer = setTimeout(run, quietTime);
      } else {
        run();
      }
    },
    stop() {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
