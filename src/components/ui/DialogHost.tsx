import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, View } from 'react-native';

import { Dialog, type Question } from './Dialog';
import { useTouchGuard } from './touch/TouchArea';

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks a question in a dialog, and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

interface Asked {
  readonly question: Question;
  readonly answer: (confirmed: boolean) => void;
}

export function DialogHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<Asked | null>(null);
  /** The first is the one on screen. */
  const queue = useRef<readonly Asked[]>([]);
  const guard = useTouchGuard();

  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        /** A change that the user did not cause would put something else under a finger. */
        function show(next: readonly Asked[], byItself: boolean): void {
          if (byItself && next[0] !== queue.current[0]) guard.interrupt();
          queue.current = next;
          setAsked(next[0] ?? null);
        }
        function close(confirmed: boolean, byItself: boolean): void {
          show(
            queue.current.filter((each) => each.question !== question),
            byItself,
          );
          resolve(confirmed);
        }
        const asking: Asked = { question, answer: (confirmed) => close(confirmed, false) };
        if (!question.unasked) queue.current[0]?.answer(false);
        show(
          question.unasked ? [...queue.current, asking] : [asking, ...queue.current],
          !!question.unasked,
        );
        question.signal?.addEventListener('abort', () => close(false, true));
      }),
    [guard],
  );
  const covered = asked !== null;

  return (
    <ConfirmContext value={confirm}>
      <View
        aria-hidden={covered}
        // Keeps a browser's keyboard focus inside the dialog.
        {...(Platform.OS === 'web' && { inert: covered })}
        // Hiding a view that has been flattened away would mount its children again.
        collapsable={false}
        style={{ flex: 1 }}
      >
        {children}
      </View>
      {asked && <Dialog {...asked.question} onAnswer={asked.answer} />}
    </ConfirmContext>
  );
}
