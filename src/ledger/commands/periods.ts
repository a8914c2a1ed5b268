import type { Month } from '../../domain/calendar';
import { Refusal } from '../../domain/refusal';
import { statementOf } from '../../domain/statement';
import { changed } from '../change';
import type { Command, Context } from '../command';
import { loadBook } from '../load';

type HelperMonth = { helperId: string; month: Month };

/** Freezes a month as it now stands, if it is open and over. Returns the statement it went by. */
export async function finaliseIfOver(context: Context, { helperId, month }: HelperMonth) {
  const book = await loadBook(context.db, helperId, month);
  const statement = statementOf(book, month, context.today);
  if (statement.canFinalise) {
    const [before] = book.periods;
    await context.write([
      changed('periods', before, {
        ...(before ?? { id: context.newId(), helperId, month, earlierPayables: [] }),
        status: 'FINALISED',
        finalisedAt: context.now.toISOString(),
        snapshot: statement.figures,
      }),
    ]);
  }
  return statement;
}

export const finaliseMonth: Command<HelperMonth> = async (context, input) => {
  const { month, finalised, canFinalise, figures } = await finaliseIfOver(context, input);
  if (finalised) return;
  if (!canFinalise) throw new Refusal({ code: 'monthNotOver', month });
  const count = figures.counts.NOT_MARKED;
  if (count > 0) context.confirm({ code: 'unmarkedShifts', count, month });
};

export const reopenMonth: Command<HelperMonth> = async (context, { helperId, month }) => {
  const [before] = (await loadBook(context.db, helperId, month)).periods;
  if (!before?.snapshot) return;
  context.confirm({ code: 'reopen', month });
  await context.write([
    changed('periods', before, {
      ...before,
      status: 'OPEN',
      finalisedAt: null,
      snapshot: null,
      earlierPayables: [...before.earlierPayables, before.snapshot.payable],
    }),
  ]);
};
