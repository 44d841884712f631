// Makes the browser resolve competing gestures as a phone does.

const TAP_SLOP = 10;
const LONG_PRESS_MS = 350;

let pressStart = { x: 0, y: 0, time: 0 };

addEventListener(
  "pointerdown",
  ({ clientX, clientY, timeStamp }) => {
    pressStart = { x: clientX, y: clientY, time: timeStamp };
  },
  { capture: true },
);

// A mouse drag ends in a click, but a swipe is not a tap. `detail` is 0 for keyboard clicks.
addEventListener(
  "click",
  (event) => {
    const distance = Math.hypot(event.clientX - pressStart.x, event.clientY - pressStart.y);
    if (event.detail > 0 && event.pointerType === "mouse" && distance > TAP_SLOP)
      event.stopPropagation();
  },
  { capture: true },
);

// After a long press on the time grid, a finger drags instead of scrolling.
addEventListener(
  "touchmove",
  (event) => {
    const isOnGrid =
      event.target instanceof Element && event.target.closest("[data-testid=time-grid]");
    if (isOnGrid && event.cancelable && event.timeStamp - pressStart.time > LONG_PRESS_MS)
      event.preventDefault();
  },
  { passive: false },
);
