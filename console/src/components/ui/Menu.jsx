import { Ellipsis } from 'lucide-react';
import { useState } from 'react';

import { IconButton } from './IconButton';
import { MenuList } from './MenuList';

/** A button with a menu of `items` (see MenuList). `renderTrigger` replaces the default ellipsis button. */
export function Menu({ label, items, header, variant, size, renderTrigger }) {
  const [anchor, setAnchor] = useState(null);
  const triggerProps = {
    'aria-haspopup': 'menu',
    'aria-expanded': anchor !== null,
    onClick: (event) => setAnchor(anchor ? null : event.currentTarget),
  };

  return (
    <>
      {renderTrigger?.(triggerProps) ?? <IconButton icon={Ellipsis} {...{ label, variant, size }} {...triggerProps} />}
      {anchor && <MenuList {...{ anchor, label, header, items }} onClose={() => setAnchor(null)} />}
    </>
  );
}
