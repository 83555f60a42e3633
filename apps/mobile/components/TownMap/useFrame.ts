import type { Bounds, Point } from '@dlt/domain/geo';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { frameAround, stillServes } from './framing';

const CLOSEST_METRES_PER_PIXEL = { streets: 1.8, doorsteps: 0.45 };

/**
 * The frame for these points in a view so many pixels across. An `exact` one is close up, and
 * always has them in its middle.
 */
export function useFrame(points: Point[], pixels: number, exact: boolean): Bounds {
  const metres = Math.max(1, pixels) * CLOSEST_METRES_PER_PIXEL[exact ? 'doorsteps' : 'streets'];
  const ideal = frameAround(points, metres / 1000);
  const subject = { metres, points: points.length };
  const [held, hold] = useState({ frame: ideal, subject });
  const keep = exact
    ? shallowEqual(held.frame, ideal)
    : shallowEqual(held.subject, subject) && stillServes(held.frame, points, ideal);
  if (!keep) hold({ frame: ideal, subject });
  return held.frame;
}
