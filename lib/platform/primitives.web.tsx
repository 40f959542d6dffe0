/**
 * Plain DOM elements in place of react-native-web's, which cost several times as much to draw.
 * Props that the DOM does not share with React Native still go to react-native-web.
 * public/index.html gives these elements React Native's defaults.
 */
import { Children } from 'react';
import type { HTMLAttributes, KeyboardEvent, MouseEvent, ReactElement } from 'react';
import {
  Pressable as FullPressable,
  ScrollView as FullScrollView,
  Text as FullText,
  View as FullView,
} from 'react-native';
import type { PressableProps, ScrollViewProps, TextProps, ViewProps } from 'react-native';

type OnPress = (event: MouseEvent) => void;
type Props = HTMLAttributes<HTMLElement> & { onPress?: OnPress };

const PLAIN_PROP =
  /^(?:className|children|ref|role|aria-.*|style|onPress(?:In)?|numberOfLines|disabled)$/;
const PLAIN_SCROLL_PROP =
  /^(?:className|children|contentContainerClassName|keyboardShouldPersistTaps|stickyHeaderIndices)$/;
const PLAIN_STYLE =
  /^(?:backgroundColor|font(?:Family|Size)|flex(?:Basis|Grow)|width|height|(?:padding)?(?:top|bottom|left|right))$/i;

function isPlain(props: Props): boolean {
  for (const name in props) if (!PLAIN_PROP.test(name)) return false;
  for (const name in props.style) if (!PLAIN_STYLE.test(name)) return false;
  return true;
}

/** As in React Native, only the innermost element gets a press. */
function onClickFor(onPress: OnPress | undefined): OnPress | undefined {
  if (onPress === undefined) return undefined;
  return (event) => {
    event.stopPropagation();
    onPress(event);
  };
}

function pressOnKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.target !== event.currentTarget || (event.key !== 'Enter' && event.key !== ' ')) return;
  event.preventDefault();
  event.currentTarget.click();
}

const KEYBOARD = { tabIndex: 0, onKeyDown: pressOnKey };

export function View(props: Props): ReactElement {
  if (!isPlain(props)) return <FullView {...(props as ViewProps)} />;
  return <div {...props} className={`box ${props.className ?? ''}`} />;
}

/** The browser shrinks the page for its keyboard. */
export function KeyboardAvoidingView({ className, children }: Props): ReactElement {
  return <View className={className}>{children}</View>;
}

export function ScrollView(all: ScrollViewProps): ReactElement {
  const { className = '', contentContainerClassName = '', stickyHeaderIndices = [] } = all;
  if (!Object.keys(all).every((name) => PLAIN_SCROLL_PROP.test(name)))
    return <FullScrollView {...all} />;
  return (
    <div className={`box overflow-y-auto overflow-x-hidden ${className}`}>
      <div className={`box ${contentContainerClassName}`}>
        {Children.map(all.children, (child, place) =>
          stickyHeaderIndices.includes(place) ? (
            <div className="sticky top-0 z-10">{child}</div>
          ) : (
            child
          ),
        )}
      </div>
    </div>
  );
}

export function Text(all: Props & { numberOfLines?: number }): ReactElement {
  const { className = '', onPress, numberOfLines, ...props } = all;
  if (!isPlain(all))
    return <FullText {...(all as TextProps)} className={`full-run ${className}`} />;
  const clamp = numberOfLines === undefined ? '' : numberOfLines === 1 ? 'one-line' : 'clamped';
  return (
    <span
      className={`run ${onPress === undefined ? '' : 'cursor-pointer'} ${clamp} ${className}`}
      onClick={onClickFor(onPress)}
      {...((props.role === 'link' || props.role === 'button') && KEYBOARD)}
      {...(props.role === 'heading' && { 'aria-level': 1 })}
      {...props}
      {...(clamp === 'clamped' && { style: { ...props.style, WebkitLineClamp: numberOfLines } })}
    />
  );
}

export function Pressable(
  all: Props & { disabled?: boolean; onPressIn?: () => void },
): ReactElement {
  if (!isPlain(all)) return <FullPressable {...(all as PressableProps)} />;
  const { className = '', onPress, onPressIn, disabled, ...props } = all;
  const state =
    disabled === true
      ? { 'aria-disabled': true }
      : { onClick: onClickFor(onPress), onPointerDown: onPressIn, ...KEYBOARD };
  return <div className={`box pressable ${className}`} {...state} {...props} />;
}
