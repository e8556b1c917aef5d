// React Navigation's browser build gives a covered screen `display: none`. Its rows then measure zero, so FlashList
// renders hundreds of them.
const STYLE_RULE = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';

/** Makes a screen keep its layout while another one covers it, as on a phone. */
export function keepCoveredScreensLaidOut() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: STYLE_RULE }));
}
