import type { MouseEvent, ReactElement } from 'react';

import type { ReadingProps, Translation } from './page-props';

interface TranslationViewProps {
  translation: Translation;
  actions: Pick<ReadingProps, 'onWord' | 'onDismiss' | 'onRemedy'>;
}

/** Made of spans, since it sits inside the paragraph that it translates. */
export function TranslationView({ translation, actions }: TranslationViewProps): ReactElement {
  const { text, language, inPlace, gloss, remark, remedy, ...range } = translation;
  const lookUp = (word: string, { currentTarget }: MouseEvent): void => {
    const { x, y, width, height } = currentTarget.getBoundingClientRect();
    actions.onWord(word, { x: x + width / 2, y: y + height / 2 });
  };
  return (
    <span role="status" className={`translation ${inPlace === true ? 'in-place' : 'below'}`}>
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
