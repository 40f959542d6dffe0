import { useLayoutEffect, useRef } from 'react';
import type { ReactElement } from 'react';

import { LONGEST_SENTENCE } from '@/core/protocol/ai/sentence';

import { SpanishKeys } from '../components/spanish-keys';
import { TextArea } from '../components/text-area';
import { useText } from '../i18n/text-context';
import { useCaret } from '../platform/caret';
import { View } from '../platform/primitives';

/** The keys have no shift, so they give a capital where a sentence begins: Él, ¿Éramos…? */
const SENTENCE_START = /(?:^|[.?!]\s)[\s¿¡—]*$/;

interface SentenceFieldProps {
  text: string;
  placeholder: string;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** The keys are above the field, where the keyboard cannot cover them. */
export function SentenceField({
  text,
  placeholder,
  onChange,
  onSubmit,
}: SentenceFieldProps): ReactElement {
  const t = useText();
  const caret = useCaret();
  // The caret can be placed only once the field holds the new text. A revision starts at its end.
  const nextCaret = useRef(text === '' ? null : text.length);
  useLayoutEffect(() => {
    if (nextCaret.current !== null) caret.place(nextCaret.current);
    nextCaret.current = null;
  });
  const insert = (key: string): void => {
    const { start, end } = caret.read();
    const before = text.slice(0, start);
    const upToCaret = before + (SENTENCE_START.test(before) ? key.toUpperCase() : key);
    const next = upToCaret + text.slice(end);
    if (next === text) caret.place(upToCaret.length);
    else nextCaret.current = upToCaret.length;
    onChange(next);
  };
  return (
    <View className="gap-2">
      <SpanishKeys onKey={insert} />
      <TextArea
        {...caret.field}
        label={t('practice.yourSentence')}
        placeholder={placeholder}
        className="min-h-20"
        limit={LONGEST_SENTENCE}
        autoCapitalize="sentences"
        spellCheck={false}
        enterKeyHint="send"
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web has no submitBehavior
        blurOnSubmit
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
