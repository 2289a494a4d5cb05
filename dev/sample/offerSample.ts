import { DEVICE_NAME, leaveErrand } from '../settings';

/** For a window too narrow for the controls. The offer lies under the app, and goes once typing starts. */
export function offerSample(): void {
  const offer = document.createElement('aside');
  offer.className = 'host-offer';
  offer.ariaLabel = 'Preview';
  function addButton(textContent: string, look: string, onclick: () => void) {
    const className = `host-control ${look}`;
    offer.append(
      Object.assign(document.createElement('button'), {
        textContent,
        className,
        onclick,
      }),
    );
  }
  addButton('Load sample journal', 'primary', () => {
    leaveErrand(DEVICE_NAME, { kind: 'sample' });
    location.reload();
  });
  addButton('Start empty', '', () => offer.remove());
  addEventListener(
    'focusin',
    ({ target }) => target instanceof HTMLInputElement && offer.remove(),
  );
  document.body.append(offer);
}
