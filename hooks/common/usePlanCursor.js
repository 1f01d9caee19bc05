import { useState } from 'react';

const DIRECTIONS_BY_KEY = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const SUBMIT_KEYS = ['Enter', ' '];
const PLAN_CENTRE = { x: 0.5, y: 0.5 };
const STEP = 0.01;
const SHIFT_STEP = 0.1;

const clampFraction = (value) => Math.min(1, Math.max(0, value));

/**
 * A keyboard cursor on a plan. Arrow keys move it, by less at a higher `scale`, and Enter passes
 * it to `onSubmit`. `cursor` is null unless the view with `focusProps` has keyboard focus.
 */
export function usePlanCursor({ initialPoint = PLAN_CENTRE, scale, onMove, onSubmit }) {
  const [cursor, setCursor] = useState(null);
  const { x, y } = cursor ?? initialPoint;

  function moveCursor(direction, step) {
    const point = {
      x: clampFraction(x + direction.x * step),
      y: clampFraction(y + direction.y * step),
    };
    setCursor(point);
    onMove(point);
  }

  function handleKeyDown(event) {
    const direction = DIRECTIONS_BY_KEY[event.key];
    const isHandled = direction || SUBMIT_KEYS.includes(event.key);
    if (!isHandled || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (direction) moveCursor(direction, (event.shiftKey ? SHIFT_STEP : STEP) / scale);
    else onSubmit({ x, y });
  }

  // Unlike onFocus, this does not fire when a click focuses the view.
  function handleKeyUp(event) {
    if (event.key === 'Tab' && event.target === event.currentTarget) setCursor({ x, y });
  }

  return {
    cursor,
    focusProps: {
      tabIndex: 0,
      onKeyDown: handleKeyDown,
      onKeyUp: handleKeyUp,
      onBlur: () => setCursor(null),
    },
  };
}
