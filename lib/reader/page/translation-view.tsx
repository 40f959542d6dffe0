import { useEffect, useRef } from 'react';
import type { MouseEvent, ReactElement } from 'react';

import type { ReadingProps, Translation } from './page-props';

interface TranslationViewProps {
  translation: Translation;
  /** Whether it is the one that was last asked for. */
  isAwaited: boolean;
  actions: Pick<ReadingProps, 'onWord' | 'onDismiss' | 'onRemedy'>;
}

/** Made of spans, since it sits inside the paragraph that it translates. */
export function TranslationView({
  translation,
  isAwaited,
  actions,
}: TranslationViewProps): ReactElement {
  const { text, language, inPlace, gloss, remark, remedy, ...range } = translation;
  const element = useRef<HTMLSpanElement>(null);
  const isAnswered = text !== undefined || gloss !== undefined;
  const wasAnswered = useRef(isAnswered);
  // An answer that arrives just below the screen is brought into view.
  useEffect(() => {
    const top = element.current?.getBoundingClientRect().top ?? 0;
    if (isAwaited && isAnswered && !wasAnswered.current && top > 0 && top < 2 * innerHeight)
      element.current?.scrollIntoView({ block: 'nearest', behavior: 'smooth' });
    wasAnswered.current = isAnswered;
  }, [isAnswered, isAwaited]);

  const lookUp = (word: string, { currentTarget }: MouseEvent): void => {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    actions.onWord(word, { x: x + width / 2, y: y + height / 2 });
  };
  return (
    <span
      ref={element}
      role="status"
      className={`translation ${inPlace === true ? 'in-place' : 'below'}`}
    >
      {text !== undefined && (
        <span lang={language} onClick={() => actions.onDismiss(range)}>
          {text}
        </span>
      )}
      {gloss !== undefined && (
        <span className="gloss">
          {gloss.map(({ word, meaning }, i) => (
            <button key={i} onClick={(event) => lookUp(word, event)}>
              <b>{word}</b>
              <span lang="zh-Hans">{meaning}</span>
            </button>
          ))}
        </span>
      )}
      {remark !== undefined && (
        <span className="remark">
          {remark}
          {remedy !== undefined && (
            <button onClick={() => actions.onRemedy(range)}>{remedy}</button>
          )}
        </span>
      )}
    </span>
  );
}
