/** Keyboards and screen readers press with a click count of 0, which no finger or mouse does. */
export function withoutSwiping(confirm?: () => unknown): object {
  return {
    screenReaderEnabled: false,
    'aria-disabled': !confirm,
    onPress: (event: UIEvent) => event.detail === 0 && confirm?.(),
  };
}
