// Browsers log an error for any vibration that comes before the first tap.
const still = (): void => {};

export const haptics = { tap: still, success: still, attention: still };
