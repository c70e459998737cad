/** Runs `step` now and after each pause until stopped. A failure is an outage, so it tries again. */
export function poll(step: () => Promise<unknown>, pauseMs = 1000) {
  let stopped = false;
  async function next() {
    if (!stopped) {
      await step().catch(() => {});
      setTimeout(next, pauseMs);
    }
  }
  next();
  return () => {
    stopped = true;
  };
}
