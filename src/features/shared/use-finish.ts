import { useRef } from 'react';
import type { Command } from '@/ledger/command';
import { goBack } from '@/ui/screen';
import { useCommand, type Feedback } from './use-command';

/** Runs a screen's last command and closes the screen, once, however often it is called. */
export function useFinish() {
  const run = useCommand();
  const finished = useRef(false);
  return async <Input, Result>(
    command: Command<Input, Result>,
    input: Input,
    feedback: Feedback<Result>,
  ) => {
    if (finished.current || !(await run(command, input, feedback))) return;
    finished.current = true;
    goBack();
  };
}
