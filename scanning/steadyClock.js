// Real elapsed time. The wall clock can be set back, and Android's monotonic clock stops in sleep.

/** `clock` gives `wall()` and `monotonic()`, in milliseconds. */
export function createSteadyClock(clock) {
  let slept = 0;
  let left = null;

  return {
    now: () => clock.monotonic() + slept,

    leave() {
      left ??= { wall: clock.wall(), monotonic: clock.monotonic() };
    },

    /** Counts the absence by whichever clock ran longer. Null if the app never left. */
    comeBack() {
      if (!left) return null;
      const awake = clock.monotonic() - left.monotonic;
      const absence = { since: left.wall, length: Math.max(awake, clock.wall() - left.wall) };
      slept += absence.length - awake;
      left = null;
      return absence;
    },
  };
}
