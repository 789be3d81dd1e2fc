// The device's two clocks, in milliseconds.
export const deviceClock = { wall: () => Date.now(), monotonic: () => performance.now() };
