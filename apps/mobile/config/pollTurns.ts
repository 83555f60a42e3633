/** Runs one poll, telling it whether it may hold a connection open. On a phone it always may. */
export function takePollTurn<Reply>(poll: (mayWait: boolean) => Promise<Reply>): Promise<Reply> {
  return poll(true);
}
