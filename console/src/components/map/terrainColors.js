/** Color on the map means status, so these stay close to the land's neutral tone, which is the `track` token. */
export const TERRAIN_COLORS = {
  light: { water: '#CFDCE8', vegetation: '#D5E2D2', building: '#D3D3D9', road: '#FFFFFF' },
  dark: { water: '#182029', vegetation: '#2D3A33', building: '#28282C', road: '#4B4B52' },
};
