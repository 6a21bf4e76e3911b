import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { showHold, useTouches } from './touches';
import { createTouchGuard, type TouchGuard } from './touchGuard';

const GuardContext = createContext(createTouchGuard({ catchUp() {}, onHold() {} }));

export function useTouchGuard(): TouchGuard {
  return use(GuardContext);
}

interface Props {
  /** Brings the screen up to the present. */
  readonly catchUp: () => void;
  readonly children: ReactNode;
}

/** Guards every control inside it against second touches. It only watches, so scrolls go on. */
export function TouchArea({ catchUp, children }: Props): ReactElement {
  const [guard] = useState(() => createTouchGuard({ catchUp, onHold: showHold }));
  return (
    <GuardContext value={guard}>
      <View {...useTouches(guard)} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </GuardContext>
  );
}
