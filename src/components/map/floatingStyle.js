/** Lifts a control off the map. */
export const FLOATING_STYLE = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' };
