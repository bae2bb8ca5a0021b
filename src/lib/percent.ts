/** Rounds to a whole percentage, or to a tenth where that would wrongly read as none or all. */
export function roundPercent(ratio: number): number {
  const percent = Math.round(ratio * 100);
  if (ratio === 0 || ratio === 1 || (percent !== 0 && percent !== 100)) return percent;
  const roundedPercent = Math.round(ratio * 1000) / 10;
  if (roundedPercent !== percent) return roundedPercent;
  return ratio * 100 > percent ? percent + 0.1 : percent - 0.1;
}
