export type Point = [x: number, y: number];

/** Reports a two-finger pinch as the scale that it asks for, and the point between the fingers. */
export function watchPinch(
  element: HTMLElement,
  currentScale: () => number,
  onPinch: (scale: number, centre: Point) => void,
): void {
  let scalePerPixel = 0;
  function follow(event: TouchEvent): void {
    const [one, other] = event.touches;
    if (!one || !other) return;
    if (event.cancelable) event.preventDefault();
    const spread = Math.max(1, Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY));
    if (event.type === 'touchstart') scalePerPixel = currentScale() / spread;
    else
      onPinch(scalePerPixel * spread, [(one.clientX + other.clientX) / 2, (one.clientY + other.clientY) / 2]);
  }
  element.addEventListener('touchstart', follow, { passive: false });
  element.addEventListener('touchmove', follow, { passive: false });
}
