/**
 * Plain DOM elements in place of react-native-web's, which cost several times as much to draw.
 * They take only the props that the app uses. public/index.html gives them React Native's defaults.
 */
import type { CSSProperties, HTMLAttributes, KeyboardEvent, ReactElement } from 'react';
import { Pressable as FullPressable, View as FullView } from 'react-native';
import type { PressableProps, ViewProps } from 'react-native';

type Props = HTMLAttributes<HTMLElement> & { onPress?: (event: unknown) => void };

function pressOnKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.target !== event.currentTarget || (event.key !== 'Enter' && event.key !== ' ')) return;
  event.preventDefault();
  event.currentTarget.click();
}

const KEYBOARD = { tabIndex: 0, onKeyDown: pressOnKey };

export function View({
  className = '',
  ...props
}: Props & Pick<ViewProps, 'onLayout'>): ReactElement {
  if (props.onLayout !== undefined)
    return <FullView className={className} {...(props as ViewProps)} />;
  return <div className={`box ${className}`} {...props} />;
}

export function Text({
  className = '',
  onPress,
  numberOfLines,
  ...props
}: Props & { numberOfLines?: number }): ReactElement {
  const clamp: CSSProperties = { WebkitLineClamp: numberOfLines };
  return (
    <span
      className={`run ${onPress === undefined ? '' : 'cursor-pointer'} ${numberOfLines === undefined ? '' : 'clamped'} ${className}`}
      onClick={onPress}
      {...(numberOfLines !== undefined && { style: clamp })}
      {...(props.role === 'link' && KEYBOARD)}
      {...(props.role === 'heading' && { 'aria-level': 1 })}
      {...props}
    />
  );
}

export function Pressable(
  all: Props & Pick<PressableProps, 'disabled' | 'onLongPress'>,
): ReactElement {
  const { className = '', onPress, disabled, onLongPress, ...props } = all;
  if (onLongPress !== undefined) return <FullPressable {...(all as PressableProps)} />;
  const state = disabled === true ? { 'aria-disabled': true } : { onClick: onPress, ...KEYBOARD };
  return <div className={`box pressable ${className}`} {...state} {...props} />;
}
