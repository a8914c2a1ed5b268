/** An exact, non-negative number: `top ÷ bottom`. */
export type Fraction = { top: bigint; bottom: bigint };

export const fraction = (top: number, bottom: number): Fraction => ({
  top: BigInt(top),
  bottom: BigInt(bottom),
});

export const dividedBy = (a: Fraction, b: Fraction): Fraction => ({
  top: a.top * b.bottom,
  bottom: a.bottom * b.top,
});

export const sumExactly = (parts: readonly Fraction[]) =>
  parts.reduce(
    (a, b) => ({ top: a.top * b.bottom + b.top * a.bottom, bottom: a.bottom * b.bottom }),
    fraction(0, 1),
  );

export const roundHalfUp = ({ top, bottom }: Fraction) =>
  Number((top * 2n + bottom) / (bottom * 2n));

/**
 * Rounds each part so that together they equal their rounded sum. The spare units go to the
 * largest remainders, so no part is a whole unit from its exact value.
 */
export function roundTogether(parts: readonly Fraction[]): number[] {
  const floors = parts.map(({ top, bottom }) => Number(top / bottom));
  const spare = floors.reduce((left, floor) => left - floor, roundHalfUp(sumExactly(parts)));
  const raised = parts
    .map((part, index) => ({ index, rest: part.top % part.bottom, bottom: part.bottom }))
    .sort((a, b) => Number(b.rest * a.bottom - a.rest * b.bottom) || a.index - b.index)
    .slice(0, spare)
    .map(({ index }) => index);
  return floors.map((floor, index) => (raised.includes(index) ? floor + 1 : floor));
}
