// The toast and the confirmation dialog. A sheet is a native window that covers everything beneath
// it, and iOS can't present one window beside another, so the topmost screen or sheet shows them.
import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { Dialog, type DialogText } from './dialog';
import { Toast, type ToastContent } from './toast';

type Asking = DialogText & { answer: (yes: boolean) => void };
type State = { toast: ToastContent | null; asking: Asking | null; hosts: string[] };

function actionsOf(update: (change: (state: State) => Partial<State>) => void) {
  return {
    toast: (toast: ToastContent | null) => update(() => ({ toast })),
    /** Resolves to whether the user said yes. */
    confirm: (text: DialogText) =>
      new Promise<boolean>((resolve) => {
        const answer = (yes: boolean) => {
          update(() => ({ asking: null }));
          resolve(yes);
        };
        update(() => ({ asking: { ...text, answer } }));
      }),
    host(id: string) {
      update(({ hosts }) => ({ hosts: [...hosts, id] }));
      return () => update(({ hosts }) => ({ hosts: hosts.filter((other) => other !== id) }));
    },
  };
}

const EMPTY: State = { toast: null, asking: null, hosts: [] };
const StateContext = createContext(EMPTY);
const ActionsContext = createContext(actionsOf(() => {}));

export function OverlayProvider({ children }: { children: ReactNode }) {
  const [state, setState] = useState(EMPTY);
  const [actions] = useState(() =>
    actionsOf((change) => setState((before) => ({ ...before, ...change(before) }))),
  );
  const { toast } = state;
  useEffect(() => {
    // A failure stays until it is dismissed or something else is done.
    if (!toast || toast.failure) return;
    const timer = setTimeout(() => actions.toast(null), toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast, actions]);
  return (
    <ActionsContext value={actions}>
      <StateContext value={state}>{children}</StateContext>
    </ActionsContext>
  );
}

export const useOverlays = () => use(ActionsContext);

export function OverlayHost({ failuresOnly }: { failuresOnly?: boolean }) {
  const id = useId();
  const actions = useOverlays();
  const { toast, asking, hosts } = use(StateContext);
  useEffect(() => actions.host(id), [actions, id]);
  if (hosts.at(-1) !== id) return null;
  const shown = failuresOnly && !toast?.failure ? null : toast;
  return (
    <>
      <Toast content={shown} onDismiss={() => actions.toast(null)} />
      {asking && <Dialog {...asking} />}
    </>
  );
}
