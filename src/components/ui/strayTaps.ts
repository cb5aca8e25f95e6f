import type { GestureResponderEvent, ViewInstance } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS, REACTION_MS } from './tapLimits';

type Touch = GestureResponderEvent['nativeEvent'];

let lastTap: { touch: Touch; repeatable: boolean } | null = null;
let lastPressAt = -Infinity;
let vacated: { box: ReturnType<ViewInstance['getBoundingClientRect']>; at: number }[] = [];
let isTouchStray = false;

const isWithin = (ms: number, since: number): boolean => Math.abs(performance.now() - since) < ms;

// Touches carry the system's own time, so a slow render between two of them cannot stretch the gap.
function isSecondHalf({ pageX, pageY, timestamp }: Touch, repeatable: boolean): boolean {
  if (!lastTap || (lastTap.repeatable && repeatable)) return false;
  const { touch } = lastTap;
  return (
    Math.abs(timestamp - touch.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(pageX - touch.pageX, pageY - touch.pageY) <= DOUBLE_TAP_RADIUS
  );
}

function isOnVacatedPlace({ pageX, pageY }: Touch): boolean {
  return vacated.some(
    ({ box, at }) =>
      isWithin(REACTION_MS, at) &&
      pageX >= box.left &&
      pageX <= box.right &&
      pageY >= box.top &&
      pageY <= box.bottom,
  );
}

/** A touch is judged as it comes down, however long it is then held. */
export function noteTouch({ nativeEvent }: GestureResponderEvent, repeatable: boolean): void {
  isTouchStray = isSecondHalf(nativeEvent, repeatable) || isOnVacatedPlace(nativeEvent);
}

/** Whether a press counts. One from a keyboard or TalkBack has no position, and always does. */
export function admitPress({ nativeEvent: touch }: GestureResponderEvent, repeatable: boolean): boolean {
  const isTouch = touch.pageX !== undefined;
  const isStray = isTouch && isTouchStray;
  isTouchStray = false;
  if (isStray) return false;
  lastTap = isTouch ? { touch, repeatable } : null;
  if (!repeatable) lastPressAt = performance.now();
  return true;
}

/** Ignores touches for a moment where `control` is about to vanish, unless a press is what removes it. */
export function guardVacatedPlace(control: ViewInstance): void {
  if (isWithin(DOUBLE_TAP_MS, lastPressAt)) return;
  vacated = [
    ...vacated.filter(({ at }) => isWithin(REACTION_MS, at)),
    { box: control.getBoundingClientRect(), at: performance.now() },
  ];
}
