/** The device clock, corrected by its offset from the last `serverTime`. */
export function createClock(getDeviceTime, initialOffsetMs) {
  let offsetMs = initialOffsetMs;
  const now = () => new Date(getDeviceTime() + offsetMs);

  return {
    now,
    getDeviceTime,
    getOffsetMs: () => offsetMs,

    /** Call when the reply arrives. The reply's latency then makes the clock slightly slow, never fast. */
    setServerTime(serverTime) {
      offsetMs = Date.parse(serverTime) - getDeviceTime();
    },

    /** Returns the current time in RFC 3339, but at least 1 ms after `previousTimestamp` if that is given. */
    createTimestamp(previousTimestamp) {
      const minimumMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
      return new Date(Math.max(now().getTime(), minimumMs)).toISOString();
    },
  };
}
