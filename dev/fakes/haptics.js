export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playSelection: () => playedEffects.push('selection'),
    playImpact: () => playedEffects.push('impact'),
  };
}
