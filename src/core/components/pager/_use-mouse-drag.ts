import { type DOMAttributes, useRef } from 'react';

const MIN_DRAG_DISTANCE = 48;

/** Returns handlers that scroll by one page after a horizontal mouse drag. */
export function useMouseDrag(): DOMAttributes<HTMLElement> {
  const dragRef = useRef<{ startX: number; hasScrolled: boolean }>(undefined);
  return {
    onPointerDown({ pointerType, clientX, target }) {
      const isDraggable =
        pointerType === 'mouse' && !(target instanceof HTMLInputElement);
      dragRef.current = isDraggable
        ? { startX: clientX, hasScrolled: false }
        : undefined;
    },
    onPointerMove({ buttons, clientX, pointerId, currentTarget }) {
      const drag = dragRef.current;
      if (!drag || drag.hasScrolled || buttons !== 1) return;
      const distance = drag.startX - clientX;
      if (Math.abs(distance) < MIN_DRAG_DISTANCE) return;
      drag.hasScrolled = true;
      // Capturing retargets the click, so that the row under the pointer stays closed.
      currentTarget.setPointerCapture(pointerId);
      // Not animated: a running smooth scroll overrides the next page change.
      currentTarget.scrollBy({
        left: Math.sign(distance) * currentTarget.clientWidth,
      });
    },
  };
}
