import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { Cell, Variant } from '@/core/spanish/conjugation/table';

import { copyText } from '../components/copy';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import { Shortcuts } from '../keyboard/use-shortcuts';
import { Text } from '../platform/primitives';
import { speak, startPlaying } from '../speech/player';
import { CHANGE_COLORS } from './reasons';

/** A changed form takes a colour, and its changed letters are bold and underlined too. */
function marked({ text, change }: Variant): ReactNode {
  if (change === null) return text;
  return (
    <Text key={text} className={CHANGE_COLORS[change.kind]}>
      {text.slice(0, change.start)}
      <Text className="font-bold underline">{text.slice(change.start, change.end)}</Text>
      {text.slice(change.end)}
    </Text>
  );
}

const SHAPES = {
  row: 'flex-row items-center gap-2 px-4',
  list: 'px-4',
  stack: 'flex-1 px-2',
  bare: 'flex-1 justify-center px-2',
};

interface FormCellProps {
  /** Who or what the form is for. */
  label: string;
  cell: Cell;
  /** `row` puts the label beside the form, `list` and `stack` above it, and `bare` only reads it out. */
  layout: keyof typeof SHAPES;
  isCurrent?: boolean;
}

/** A tap plays the form, and a long press or Command-C copies it. */
export function FormCell({ label, cell, layout, isCurrent = false }: FormCellProps): ReactElement {
  const t = useText();
  const texts = cell.map(({ text }) => text);
  const [hasFocus, setFocus] = useState(false);
  const copy = (): void => copyText(texts.join(' / '));
  return (
    <Touchable
      aria-label={`${label}: ${texts.length === 0 ? t('conjugation.noForm') : texts.join(' / ')}`}
      aria-current={isCurrent}
      disabled={cell.length === 0}
      className={`py-1 ${SHAPES[layout]} ${isCurrent ? 'bg-tint' : ''}`}
      onPress={() => {
        startPlaying(speak(texts.join(', ')));
      }}
      onLongPress={copy}
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
      accessibilityActions={[{ name: 'longpress', label: t('reader.copy') }]}
      onAccessibilityAction={copy}
    >
      {hasFocus && <Shortcuts copyForm={copy} />}
      {layout !== 'bare' && (
        <Text className={`text-muted ${layout === 'row' ? 'w-[42%] text-sm' : 'text-xs'}`}>
          {label}
        </Text>
      )}
      <Text
        className={`text-base text-ink ${layout === 'row' ? 'flex-1' : ''} ${isCurrent ? 'font-bold' : ''}`}
      >
        {cell.length === 0
          ? '—'
          : cell.flatMap((variant, place) => [place > 0 ? '\n' : '', marked(variant)])}
      </Text>
    </Touchable>
  );
}
