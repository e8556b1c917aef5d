import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import { joinClasses } from '@console/utils/joinClasses';

const ANCHOR_GAP_PX = 6;
const VIEWPORT_MARGIN_PX = 8;

/**
 * The popup of a menu, open while it is mounted. It is in the top layer, so no scroll container clips it.
 *
 * @param {object} props
 * @param {HTMLElement} props.anchor The button that opened the menu; it gets the focus back.
 * @param {{label: string, icon?: Function, isDestructive?: boolean, onSelect: () => void}[]} props.items
 *   Falsy items are skipped.
 */
export function MenuList({ anchor, label, header, items, align = 'end', onClose }) {
  const popupRef = useRef(null);

  useLayoutEffect(() => {
    const popup = popupRef.current;
    popup.showPopover();
    positionPopup(popup, anchor, align);
    popup.querySelector('[role="menuitem"]').focus({ preventScroll: true });
  }, [anchor, align]);

  const closeIfOutside = useEffectEvent(({ target }) => {
    if (!popupRef.current.contains(target) && !anchor.contains(target)) onClose();
  });
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('pointerdown', (event) => closeIfOutside(event), { signal: controller.signal });
    document.addEventListener('wheel', (event) => closeIfOutside(event), { signal: controller.signal });
    return () => controller.abort();
  }, []);

  function closeAndRestoreFocus() {
    anchor.focus({ preventScroll: true });
    onClose();
  }

  function handleKeyDown(event) {
    event.stopPropagation();
    if (event.key === 'Tab') closeAndRestoreFocus();
    else if (event.key === 'Escape') {
      event.preventDefault();
      closeAndRestoreFocus();
    } else moveFocus(event, [...popupRef.current.querySelectorAll('[role="menuitem"]')]);
  }

  return (
    <div
      ref={popupRef}
      popover="manual"
      className="fixed inset-auto !m-0 w-max min-w-52 max-w-xs whitespace-normal rounded-card bg-surface p-1.5 text-left text-sm font-normal text-primary shadow-xl ring-1 ring-divider"
    >
      {header && <div className="mb-1.5 break-words border-b border-divider px-3 pb-3 pt-2">{header}</div>}
      <div role="menu" aria-label={label} onKeyDown={handleKeyDown}>
        {items.filter(Boolean).map(({ label: itemLabel, icon: Icon, isDestructive, onSelect }) => (
          <button
            key={itemLabel}
            type="button"
            role="menuitem"
            tabIndex={-1}
            className={joinClasses(
              'flex min-h-9 w-full items-center gap-2.5 rounded-xl px-3 text-left font-medium',
              'hover:bg-secondary focus-visible:bg-secondary focus-visible:-outline-offset-2',
              isDestructive && 'text-danger',
            )}
            onClick={() => {
              closeAndRestoreFocus();
              onSelect();
            }}
          >
            {Icon && <Icon size={16} className="shrink-0" />}
            {itemLabel}
          </button>
        ))}
      </div>
    </div>
  );
}

function moveFocus(event, elements) {
  const index = elements.indexOf(document.activeElement);
  const nextIndex = { ArrowDown: index + 1, ArrowUp: index - 1, Home: 0, End: -1 }[event.key];
  if (nextIndex === undefined) return;
  event.preventDefault();
  elements.at(nextIndex % elements.length).focus();
}

function positionPopup(popup, anchor, align) {
  const { left, right, top, bottom } = anchor.getBoundingClientRect();
  const { offsetWidth: width, offsetHeight: height } = popup;
  const fitsBelow = bottom + ANCHOR_GAP_PX + height <= window.innerHeight - VIEWPORT_MARGIN_PX;
  const alignedLeft = Math.min(align === 'end' ? right - width : left, window.innerWidth - width - VIEWPORT_MARGIN_PX);
  const alignedTop = fitsBelow ? bottom + ANCHOR_GAP_PX : top - ANCHOR_GAP_PX - height;
  popup.style.left = `${Math.max(VIEWPORT_MARGIN_PX, alignedLeft)}px`;
  popup.style.top = `${Math.max(VIEWPORT_MARGIN_PX, alignedTop)}px`;
}
