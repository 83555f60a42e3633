/** Runs `work` after each pause. The returned function stops that, and waits for a run under way. */
export function repeat(pause: number, work: () => Promise<void>): () => Promise<void> {
  let run: Promise<unknown> | undefined;
  const timer = setTimeout(() => (run = work().then(() => timer.refresh())), pause);
  return async () => {
    await run;
    clearTimeout(timer);
  };
}
