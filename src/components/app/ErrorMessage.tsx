import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Notice } from '../ui/Notice';
import { useApp } from './storeHooks';

/** The store's current error, if there is one. */
export function ErrorMessage({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const problem = useApp((state) => state.problem);
  const dismiss = useApp((state) => state.dismissProblem);
  return (
    problem && (
      <View style={style}>
        <Notice kind="error" onDismiss={() => dismiss()} testID="error-message">
          {t(problem.key, { ...problem.values })}
        </Notice>
      </View>
    )
  );
}
