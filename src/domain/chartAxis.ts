const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/**
 * The smallest round axis maximum that is at least `maxValue`. Its half, where the middle grid
 * line is drawn, is a multiple of `resolution`.
 */
export function getAxisMaximum(maxValue: number, resolution: number): number {
  const halfUnits = Math.max(maxValue / 2 / resolution, 1);
  const magnitude = 10 ** Math.floor(Math.log10(halfUnits));
  const roundUnits = ROUND_STEPS.map(step => step * magnitude).find(
    units => units >= halfUnits && Number.isInteger(units),
  );
  return (roundUnits ?? magnitude * 10) * 2 * resolution;
}
