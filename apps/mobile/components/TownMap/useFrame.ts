import type { Bounds, Point } from '@dlt/domain/geo';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { frameAround, stillServes } from './framing';

const REACH_KM = { streets: 0.25, doorsteps: 0.06 };

/** The frame for these points. An `exact` one is close up, and always has them in its middle. */
export function useFrame(points: Point[], exact: boolean): Bounds {
  const ideal = frameAround(points, exact ? REACH_KM.doorsteps : REACH_KM.streets);
  const [held, hold] = useState({ frame: ideal, count: points.length });
  const keep = exact
    ? shallowEqual(held.frame, ideal)
    : held.count === points.length && stillServes(held.frame, points, ideal);
  if (!keep) hold({ frame: ideal, count: points.length });
  return held.frame;
}
