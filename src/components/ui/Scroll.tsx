import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { space } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { ScrollerContext, type Scroller } from './scroller';

/** Room for a field's label and box above its error. */
const ABOVE_MARK = 120;

/** The props that keep any scrolling view within the theme, and its taps alive under a keyboard. */
export function useScrollProps(): ScrollViewProps {
  const { safelight } = useTheme();
  return {
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    // The scroll bar and Android's edge glow are drawn in the system's colours.
    showsVerticalScrollIndicator: !safelight,
    overScrollMode: safelight ? 'never' : 'auto',
  };
}

/** Both React Native and its web twin have this method, which the types leave out. */
type ScrollHandle = ScrollView & { getInnerViewRef?(): View | null };

interface Props extends ScrollViewProps {
  readonly padded?: boolean;
  readonly scroller?: Ref<Scroller>;
}

/** A scrolling column. With `padded`, it is the body of an ordinary screen. */
export function Scroll(props: Props): ReactElement {
  const { padded, scroller: handle, contentContainerStyle, children, ...rest } = props;
  const scroll = useRef<ScrollHandle>(null);
  const offset = useRef(0);
  /** Padding added at each end so that `place` could scroll further than the content went. */
  const [slack, setSlack] = useState({ top: 0, bottom: 0 });
  /** Where to scroll once that padding is there. */
  const awaited = useRef<number | null>(null);

  const scroller = useMemo((): Scroller => {
    const marked = new Set<RefObject<View | null>>();
    const boxOf = (view?: Pick<View, 'getBoundingClientRect'> | null): DOMRect | undefined =>
      view?.getBoundingClientRect?.();
    const measure = (): (DOMRect | undefined)[] =>
      [scroll.current?.getNativeScrollRef(), scroll.current?.getInnerViewRef?.()].map(boxOf);
    return {
      mark(view) {
        marked.add(view);
        return () => void marked.delete(view);
      },
      revealFirst() {
        const [frame, all] = measure();
        const [first] = [...marked]
          .flatMap((view) => boxOf(view.current) ?? [])
          .sort((a, b) => a.top - b.top);
        if (!frame || !all || !first) return;
        const above = Math.max(0, Math.min(ABOVE_MARK, frame.height - first.height));
        scroll.current?.scrollTo({ y: Math.max(0, first.top - all.top - above), animated: false });
      },
      place(view, windowTop) {
        const [frame, all, box] = [...measure(), boxOf(view)];
        if (!frame || !all || !box) return;
        const y = box.top - all.top - (windowTop - frame.top);
        const [top, bottom] = [Math.max(0, -y), Math.max(0, y + frame.height - all.height)];
        scroll.current?.scrollTo({ y: y + top, animated: false });
        awaited.current = top + bottom >= 1 ? y + top : null;
        if (awaited.current === null) return;
        setSlack((before) => ({ top: before.top + top, bottom: before.bottom + bottom }));
      },
    };
  }, []);
  useImperativeHandle(handle, () => scroller, [scroller]);

  function scrollToAwaited(): void {
    if (awaited.current !== null) scroll.current?.scrollTo({ y: awaited.current, animated: false });
  }
  useLayoutEffect(scrollToAwaited, [slack]);

  /** Android keeps the focused field in view when the keyboard takes room; iOS does not. */
  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !padded) return;
    TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, y, _width, height) => {
      scroll.current?.getNativeScrollRef()?.measureInWindow((_left, top) => {
        const hidden = y + height + 2 * space.xl - (top + layout.height);
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
      });
    });
  }

  return (
    <ScrollView
      ref={scroll}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      // A phone may scroll before it has mounted the taller content, and stop short.
      onContentSizeChange={() => {
        if (Platform.OS !== 'web') scrollToAwaited();
        awaited.current = null;
      }}
      scrollEventThrottle={16}
      // So that a keyboard can scroll text that holds no control.
      tabIndex={0}
      {...useScrollProps()}
      {...rest}
      contentContainerStyle={[
        padded && styles.padded,
        padded && { paddingTop: space.lg + slack.top, paddingBottom: space.lg + slack.bottom },
        contentContainerStyle,
      ]}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: space.lg, gap: space.xl } });
