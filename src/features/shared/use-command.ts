import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { NeedsConfirmation, type Question } from '@/domain/refusal';
import { failureText, questionText } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import type { Command } from '@/ledger/command';
import { undo } from '@/ledger/commands/undo';
import { useOverlays } from '@/ui/overlays';
import { useLedger } from './use-ledger';

export type Feedback<Result> = {
  /** Shown with Undo once the command is done. */
  done?: string | ((result: Result) => string);
  undoable?: boolean;
  /** Return true to say that the failure is already shown, such as beside a field. */
  onFailure?: (error: unknown) => boolean;
};

export type Run = <Input, Result>(
  command: Command<Input, Result>,
  input: Input,
  feedback?: Feedback<Result>,
) => Promise<{ result: Result } | null>;

/**
 * Runs commands for a screen: asks their questions, shows their failures and offers Undo. It
 * resolves once the screen has the new data, or with null if nothing was done. A call that repeats
 * one still running is dropped, so that a double tap saves once.
 */
export function useCommand(): Run {
  const ledger = useLedger();
  const queries = useQueryClient();
  const overlays = useOverlays();
  const words = useWords();
  const running = useRef(new Set<{ command: unknown; input: unknown }>());

  async function attempt<Input, Result>(
    command: Command<Input, Result>,
    input: Input,
    feedback: Feedback<Result>,
    accepted: Question['code'][] = [],
  ): Promise<{ result: Result } | null> {
    const outcome = await ledger
      .run(command, input, accepted)
      .catch((error: unknown) => ({ error }));
    if ('error' in outcome) {
      const { error } = outcome;
      if (error instanceof NeedsConfirmation) {
        const yes = await overlays.confirm(questionText(words, error.question));
        return yes ? attempt(command, input, feedback, [...accepted, error.question.code]) : null;
      }
      if (!feedback.onFailure?.(error))
        overlays.toast({ message: failureText(words, error), failure: true });
      return null;
    }

    await queries.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    const { result, steps } = outcome;
    const { done, undoable = true } = feedback;
    const action = {
      label: words.t('common.undo'),
      onPress: () => void attempt(undo, steps, { done: words.t('common.undone'), undoable: false }),
    };
    if (done !== undefined) {
      const message = typeof done === 'string' ? done : done(result);
      overlays.toast({ message, action: undoable && steps.length > 0 ? action : undefined });
    } else if (steps.length > 0) {
      // An Undo still on screen would now be taken for this command's.
      overlays.toast(null);
    }
    return { result };
  }

  return (command, input, feedback = {}) => {
    const calls = running.current;
    const isRepeat = [...calls].some(
      (call) => call.command === command && JSON.stringify(call.input) === JSON.stringify(input),
    );
    if (isRepeat) return Promise.resolve(null);
    const call = { command, input };
    calls.add(call);
    return attempt(command, input, feedback).finally(() => calls.delete(call));
  };
}
