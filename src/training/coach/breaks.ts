/** The usual share of the max lost after so many days away: little for three weeks, and 14% by the seventh. */
const LOSSES = [
  { days: 14, loss: 0 },
  { days: 21, loss: 0.03 },
  { days: 28, loss: 0.06 },
  { days: 49, loss: 0.13 },
  { days: 120, loss: 0.2 },
  { days: 365, loss: 0.3 },
];

export function lossAfter(days: number): number {
  const next = LOSSES.findIndex((point) => point.days > days);
  const [from, to] = next < 0 ? [LOSSES.at(-1), undefined] : [LOSSES[next - 1], LOSSES[next]];
  if (!from || !to) return from?.loss ?? 0;
  return from.loss + ((to.loss - from.loss) * (days - from.days)) / (to.days - from.days);
}
