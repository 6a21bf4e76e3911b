import {
  createContext,
  use,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, View } from 'react-native';

import { Dialog, type Question } from './Dialog';

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks a question in a dialog, and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

interface Asked {
  readonly question: Question;
  readonly resolve: (confirmed: boolean) => void;
}

export function DialogHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [asked, setAsked] = useState<Asked | null>(null);
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        question.signal?.addEventListener('abort', () => {
          setAsked((shown) => (shown?.question === question ? null : shown));
          resolve(false);
        });
        setAsked((earlier) => {
          earlier?.resolve(false);
          return { question, resolve };
        });
      }),
    [],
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
      {asked && (
        <Dialog
          {...asked.question}
          onAnswer={(confirmed) => {
            setAsked(null);
            asked.resolve(confirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}
