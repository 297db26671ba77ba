export interface BarExtent {
  /** The distance from the low end of the axis to the low end of the bar. */
  offset: number;
  length: number;
}

/**
 * Returns a function that positions a bar on an axis of `axisLength` that spans zero and all of
 * `values`. A non-zero bar is at least `minBarLength` long. NaN (an inexact total) has no bar.
 */
export function createBarScale(
  values: readonly number[],
  axisLength: number,
  minBarLength: number,
) {
  const finiteValues = values.filter(Number.isFinite);
  const minimum = Math.min(0, ...finiteValues);
  const maximum = Math.max(0, ...finiteValues);
  // Zero can be near either end. The padding keeps a lengthened bar on the axis there.
  const padding = minimum < 0 ? minBarLength : 0;
  const unitLength = (axisLength - 2 * padding) / (maximum - minimum || 1);
  const zeroOffset = padding - minimum * unitLength;

  return (value: number): BarExtent => {
    if (value === 0 || Number.isNaN(value)) return { offset: zeroOffset, length: 0 };
    const length = Math.max(Math.abs(value) * unitLength, minBarLength);
    return { offset: value > 0 ? zeroOffset : zeroOffset - length, length };
  };
}

export type BarScale = ReturnType<typeof createBarScale>;
