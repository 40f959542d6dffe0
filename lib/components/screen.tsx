import type { ReactElement, ReactNode, Ref } from 'react';
import type { ScrollView as NativeScrollView, ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useText } from '../i18n/text-context';
import { KeyboardAvoidingView, ScrollView, Text, View } from '../platform/primitives';
import { goBack } from '../shell/links';
import { useIsCramped } from '../theme/large-text';
import { IconButton } from './buttons';

/** The width that a screen's content stops at. */
type Width = 'reading' | 'wide';
const COLUMN: Record<Width, string> = {
  reading: 'w-full max-w-reading self-center',
  wide: 'w-full max-w-wide self-center',
};

interface ScreenProps {
  title?: ReactNode;
  /** A tab's screen has no way back, and the tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  actions?: ReactNode;
  ground?: 'page' | 'card';
  width?: Width;
  children: ReactNode;
}

function Title({ children }: { children: string }): ReactElement {
  const size = useIsCramped() ? 'text-base' : 'text-xl';
  return (
    <Text role="heading" numberOfLines={2} className={`max-w-full font-semibold text-ink ${size}`}>
      {children}
    </Text>
  );
}

/** Every screen's frame: safe areas, room for the keyboard, and the top bar. */
export function Screen({
  title,
  isTab = false,
  actions,
  ground = 'page',
  width = 'reading',
  children,
}: ScreenProps): ReactElement {
  const t = useText();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className={`flex-1 ${ground === 'card' ? 'bg-card' : 'bg-page'}`}
      style={{
        paddingTop: top,
        paddingBottom: isTab ? 0 : bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View
        className={`min-h-14 flex-row items-center pr-1 ${isTab ? 'pl-4' : 'pl-1'} ${COLUMN[width]}`}
      >
        {!isTab && (
          <IconButton icon="arrow-left" color="ink" label={t('common.back')} onPress={goBack} />
        )}
        <View className="flex-1 items-start">
          {typeof title === 'string' ? <Title>{title}</Title> : title}
        </View>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

type ScrollerProps = ScrollViewProps & {
  width?: Width;
  padded?: boolean;
  ref?: Ref<NativeScrollView>;
};

/** A screen's scrolling column. */
export function Scroller({
  width = 'reading',
  padded = true,
  ...props
}: ScrollerProps): ReactElement {
  return (
    // A browser lays out a contained block alone, but never a flex item.
    <View className="flex-1 web:block">
      <ScrollView
        className="flex-1 web:h-full web:[contain:strict]"
        contentContainerClassName={`pb-6 ${COLUMN[width]} ${padded ? 'px-3' : ''}`}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </View>
  );
}

/** What stays at the bottom of a screen, above the keyboard. */
export function Dock({ children }: { children: ReactNode }): ReactElement {
  return <View className={`px-3 py-2 ${COLUMN.reading}`}>{children}</View>;
}
