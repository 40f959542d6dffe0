/** The browser's keyboard. The browser itself sees to Tab, to pressing controls, and to dialogs. */
import { useEffect } from 'react';
import type { ReactNode } from 'react';

import type { Holder } from '../keyboard/shortcuts';
import type { KeyEventsProps } from './key-events';

export const COMMAND_KEY = /Mac|iPad|iPhone/.test(navigator.userAgent) ? 'Meta' : 'Control';
const OTHER_MODIFIERS = ['Alt', 'Control', 'Meta'].filter((key) => key !== COMMAND_KEY);

function holderOf(target: Element): Holder {
  if (target.matches('input')) return 'line';
  if (target.matches('textarea')) return 'text';
  return target.matches('body, .word, [role=document]') ? 'page' : 'button';
}

const isInDialog = ({ target }: Event): boolean =>
  (target as Element).closest('[aria-modal]') !== null;

export function KeyEvents({
  onKey,
  onCommandKey,
  onFocusTaken,
  children,
}: KeyEventsProps): ReactNode {
  useEffect(() => {
    const press = (event: KeyboardEvent): void => {
      const isForBrowser =
        event.code === 'Tab' ||
        event.isComposing ||
        isInDialog(event) ||
        OTHER_MODIFIERS.some((key) => event.getModifierState(key));
      onCommandKey?.(!isForBrowser && event.key === COMMAND_KEY);
      if (isForBrowser) return;
      const command = event.getModifierState(COMMAND_KEY) ? 'Command+' : '';
      const name = `${command}${event.shiftKey ? 'Shift+' : ''}${event.code}`;
      if (onKey({ name, holder: holderOf(event.target as Element) }, document.body))
        event.preventDefault();
    };
    const leave = (event: Event): void => {
      // A closing bubble hands the focus back to its word.
      const isBack = event.type === 'focusin' && (event.target as Element).matches('.word');
      if (!isBack && !isInDialog(event)) onFocusTaken();
    };
    const listening = new AbortController();
    // react-native-web's fields stop their keys from bubbling.
    const options = { capture: true, signal: listening.signal };
    addEventListener('keydown', press, options);
    for (const type of ['keyup', 'blur', 'pointerdown'])
      addEventListener(type, () => onCommandKey?.(false), options);
    for (const type of ['focusin', 'pointerdown', 'wheel']) addEventListener(type, leave, options);
    return () => listening.abort();
  }, [onKey, onCommandKey, onFocusTaken]);
  return children;
}
