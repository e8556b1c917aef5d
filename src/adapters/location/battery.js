import { getBatteryLevelAsync } from 'expo-battery';

export const battery = {
  /** @returns {Promise<number | null>} 0 to 100, or null on a device that reports no level. */
  async getLevelPct() {
    const level = await getBatteryLevelAsync();
    return level < 0 ? null : Math.round(level * 100);
  },
};
