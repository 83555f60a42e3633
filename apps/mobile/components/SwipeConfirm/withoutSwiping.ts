/** With a screen reader on, the library takes a double tap. Its own hint is English only. */
export function withoutSwiping(_confirm?: () => unknown): object {
  return { accessibilityHint: undefined };
}
