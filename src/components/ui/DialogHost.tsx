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
  const current = useRef<Asked | null>(null);
  const guard = useTouchGuard();

  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        const asking: Asked = {
          question,
          answer(confirmed) {
            if (current.current === asking) setAsked((current.current = null));
            resolve(confirmed);
          },
        };
        current.current?.answer(false);
        setAsked((current.current = asking));
        question.signal?.addEventListener('abort', () => {
          // A finger on its way to the dialog would land on whatever lay beneath.
          if (current.current === asking) guard.interrupt();
          asking.answer(false);
        });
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
