/** Separates a control from the map: the shadow on a light map, the outline on a dark one. */
export const FLOATING_STYLE = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18), 0 0 0 1px rgba(255, 255, 255, 0.16)' };
