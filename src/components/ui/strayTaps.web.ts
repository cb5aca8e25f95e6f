import type { GestureResponderEvent, ViewInstance } from 'react-native';
import { DOUBLE_TAP_MS, DOUBLE_TAP_RADIUS, REACTION_MS } from './tapLimits';

// In a browser a stray tap never reaches a control: it lands on a small invisible shield.

type Box = Pick<DOMRect, 'left' | 'top' | 'width' | 'height'>;

let lastPress: Animation | undefined;

/** An empty animation, as it starts with the next frame: a slow render cannot use the time up. */
const countDown = (ms: number): Animation => document.head.animate(null, ms);

function raiseShield({ left, top, width, height }: Box, life: Animation): HTMLElement {
  const shield = document.createElement('div');
  shield.className = 'tap-shield';
  shield.style.cssText = `left:${left}px;top:${top}px;width:${width}px;height:${height}px`;
  // A browser aims a touch's click as the finger lifts, so the shield stays for as long as it is held.
  shield.onpointerdown = (event) => {
    event.preventDefault();
    shield.setPointerCapture(event.pointerId);
    life.pause();
  };
  shield.onlostpointercapture = () => life.play();
  life.addEventListener('finish', () => shield.remove());
  return document.body.appendChild(shield);
}

/** After a tap on a repeatable control, the shield blocks only if something else takes the control's place. */
function blockOnlyIfReplaced(shield: HTMLElement, { x, y }: MouseEvent, life: Animation): void {
  shield.hidden = true;
  const observer = new MutationObserver(() => {
    const beneath = document.elementsFromPoint(x, y).find((element) => element !== shield);
    shield.hidden = Boolean(beneath?.closest('[data-repeatable]'));
  });
  observer.observe(document.body, { childList: true, subtree: true });
  life.addEventListener('finish', () => observer.disconnect());
}

export function noteTouch(): void {}

export function admitPress(event: GestureResponderEvent, repeatable: boolean): boolean {
  const click = event.nativeEvent as unknown as MouseEvent;
  const life = countDown(DOUBLE_TAP_MS);
  if (!repeatable) lastPress = life;
  // `detail` counts the clicks of a pointer. It is 0 for a keyboard or a screen reader.
  if (click.detail > 0) {
    const size = 2 * DOUBLE_TAP_RADIUS;
    const box = { left: click.x - size / 2, top: click.y - size / 2, width: size, height: size };
    const shield = raiseShield(box, life);
    if (repeatable) blockOnlyIfReplaced(shield, click, life);
  }
  return true;
}

export function guardVacatedPlace(control: ViewInstance): void {
  if (lastPress?.playState === 'running') return;
  raiseShield(control.getBoundingClientRect(), countDown(REACTION_MS));
}
