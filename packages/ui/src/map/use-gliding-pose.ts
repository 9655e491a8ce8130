import { type CarPosition, metresBetween, type RouteLine } from '@homebell/domain';
import { useEffect, useRef, useState } from 'react';
import { type CarPose, poseBetween, poseFor } from './car-pose.ts';

const FRAME_MS = 40;
const LONGEST_GLIDE_MS = 5000;
/** After a gap this wide, the car is shown where it is at once. */
const JUMP_METRES = 500;

/** Each glide lasts as long as the wait for its position did, so a moving car never stands still. */
export function useGlidingPose(
  car: CarPosition,
  line: RouteLine | null,
  isMotionReduced: boolean,
): CarPose {
  const [pose, setPose] = useState(() => poseFor(car, line, null));
  const glide = useRef({ shown: pose, target: pose, startMs: Date.now() });
  const { lat, lng, heading, speedKph } = car;

  useEffect(() => {
    const last = glide.current;
    const target = poseFor({ lat, lng, heading, speedKph }, line, last.target);
    const startMs = Date.now();
    const jumps = isMotionReduced || metresBetween(last.shown, target) > JUMP_METRES;
    const durationMs = jumps ? 0 : Math.min(startMs - last.startMs, LONGEST_GLIDE_MS);
    glide.current = { shown: last.shown, target, startMs };

    const frames = setInterval(() => {
      const elapsedMs = Date.now() - startMs;
      const isDone = elapsedMs >= durationMs;
      const shown = isDone ? target : poseBetween(last.shown, target, elapsedMs / durationMs);
      glide.current.shown = shown;
      setPose(shown);
      if (isDone) clearInterval(frames);
    }, FRAME_MS);
    return () => clearInterval(frames);
  }, [lat, lng, heading, speedKph, line, isMotionReduced]);

  return pose;
}
