/** `lookAround` turns to each side in turn, which completes an enrolment and a challenge. */
export type HeadMotion = 'lookAround' | 'still' | 'left' | 'right';

/** Each pose is held for longer than the steady second, at 10 frames a second. */
function listGlanceTurns(direction: number): number[] {
  const turns: number[] = [...Array(16).fill(0), 0.5, ...Array(14).fill(1), 0.5];
  return turns.map(turn => turn * direction);
}

const TURNS: Record<HeadMotion, number[]> = {
  lookAround: [...listGlanceTurns(1), ...listGlanceTurns(-1)],
  still: [0],
  left: [1],
  right: [-1],
};

/** From -1 to 1. The script counts frames rather than time, so a busy machine skips no pose. */
export function getHeadTurn(motion: HeadMotion, frameIndex: number): number {
  return TURNS[motion][frameIndex % TURNS[motion].length];
}
