const LEVELS = ['resting', 'lowered', 'raised'] as const;
export type Level = (typeof LEVELS)[number];
type Limits = Record<Level, number>;

/** A sheet that has been pulled down still shows its headline and the line below. */
const LOWERED_HEIGHT = 88;
/** On a short screen the map gives way, down to a strip, so that the sheet can be read. */
const ROOMY_SHEET = 290;
const SMALLEST_MAP = 140;
const ABOVE_RAISED = 24;

/** How tall the sheet may grow at each level, on a stage of this height. */
export const limitsOn = (stage: number, share: number): Limits => ({
  lowered: LOWERED_HEIGHT,
  resting: Math.max(stage * share, Math.min(ROOMY_SHEET, stage - SMALLEST_MAP)),
  raised: stage - ABOVE_RAISED,
});

/** Where a sheet let go at this height settles. One whose content fits at rest is never raised. */
export function nearestLevel(height: number, limits: Limits, fullHeight: number): Level {
  const gapTo = (level: Level): number => Math.abs(Math.min(limits[level], fullHeight) - height);
  return LEVELS.reduce((nearest, level) => (gapTo(level) < gapTo(nearest) ? level : nearest));
}
