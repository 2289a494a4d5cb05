const DRAG_FROM = 6;

function scrollerAround(target: EventTarget | null): HTMLElement | null {
  let element = target instanceof Element ? target : null;
  while (element && getComputedStyle(element).overflowX !== 'auto') {
    element = element.parentElement;
  }
  return element as HTMLElement | null;
}

/** Lets a mouse swipe chip rows and carousels, as a finger would. */
export function dragToScroll(press: MouseEvent): void {
  const scroller =
    press.target instanceof HTMLTextAreaElement
      ? null
      : scrollerAround(press.target);
  if (!scroller) {
    return;
  }
  const start = scroller.scrollLeft;
  const drag = new AbortController();
  const options = { signal: drag.signal, capture: true };
  let dragged = false;

  function follow({ clientX }: MouseEvent) {
    dragged ||= Math.abs(clientX - press.clientX) > DRAG_FROM;
    if (scroller && dragged) {
      scroller.style.scrollSnapType = 'none';
      scroller.scrollLeft = start + press.clientX - clientX;
    }
  }
  function release() {
    scroller?.style.removeProperty('scroll-snap-type');
    setTimeout(() => drag.abort());
  }
  addEventListener('mousemove', follow, options);
  addEventListener('mouseup', release, options);
  addEventListener('dragstart', event => event.preventDefault(), options);
  addEventListener(
    'click',
    event => dragged && event.stopPropagation(),
    options,
  );
}
