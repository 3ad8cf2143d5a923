export function createFakeClock(initialTime) {
  let time = new Date(initialTime).getTime();
  return {
    now: () => time,
    setTime(nextTime) {
      time = new Date(nextTime).getTime();
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
