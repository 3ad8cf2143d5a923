const TIME_SLICE_MS = 8;

export function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Returns a function to await inside a long loop. It yields to the event loop once per time slice. */
export function createTimeSlicer() {
  let sliceStart = performance.now();
  return async function yieldIfDue() {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    await waitForDelay(0);
    sliceStart = performance.now();
  };
}
