import type { TappableProps } from '.';

/** A phone works every kind of control from a keyboard by itself. */
export const keyboardProps = (_props: TappableProps): object => ({});
