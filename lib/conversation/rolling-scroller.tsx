import { useLayoutEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';

import { Scroller } from '../components/screen';

const NEAR_END = 24;

interface RollingScrollerProps {
  /** Changes with each new line, which brings back a user who has scrolled away. */
  cue: number | boolean;
  children: ReactNode;
}

/** Keeps the latest line in view, except while the user is reading earlier ones. */
export function RollingScroller({ cue, children }: RollingScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const position = useRef({ top: 0, isFollowing: true });
  useLayoutEffect(() => {
    position.current.isFollowing = true;
  }, [cue]);
  const track = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void => {
    const { top, isFollowing } = position.current;
    const isAtEnd = contentOffset.y + layoutMeasurement.height > contentSize.height - NEAR_END;
    position.current = {
      top: contentOffset.y,
      isFollowing: isAtEnd || (isFollowing && contentOffset.y >= top),
    };
  };
  const roll = (): void => {
    if (position.current.isFollowing) scroller.current?.scrollToEnd({ animated: false });
  };
  return (
    <Scroller
      ref={scroller}
      // No move may be skipped, or text that grows just after it pulls the user back to the end.
      scrollEventThrottle={1}
      onScroll={({ nativeEvent }) => track(nativeEvent)}
      onLayout={roll}
      onContentSizeChange={roll}
    >
      {children}
    </Scroller>
  );
}
