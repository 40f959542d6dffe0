/** Draws a section, cutting its runs wherever a highlight, the selection or a translation ends. */
import { createElement, Fragment, memo } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { sortBy, unique } from '@/core/collections';
import type { BookRange } from '@/core/reader/place';
import type { Branch, Run, Section, SectionNode } from '@/core/reader/section';

import type { ReadingProps } from './page-props';
import { TranslationView } from './translation-view';

export type SectionActions = Pick<ReadingProps, 'onLink' | 'onWord' | 'onDismiss' | 'onRemedy'>;

type Overlays = Pick<ReadingProps, 'marks' | 'selection' | 'translations'> & {
  actions: SectionActions;
};

function drawRun(run: Run, { marks, selection, translations, actions }: Overlays): ReactNode {
  const runEnd = run.start + run.text.length;
  const cuts = [...marks, ...translations, ...(selection === null ? [] : [selection])]
    .flatMap(({ start, end }) => [start, end])
    .filter((cut) => run.start < cut && cut < runEnd);
  return [run.start, ...sortBy(unique(cuts), (cut) => cut)].map((start, i, starts) => {
    const end = starts[i + 1] ?? runEnd;
    const covers = (range: BookRange): boolean => range.start <= start && end <= range.end;
    const [mark, translation] = [marks.find(covers), translations.find(covers)];
    const classes = [
      selection !== null && covers(selection) && 'selected',
      translation !== undefined && 'translated',
      mark?.hasNote === true && 'noted',
    ];
    return (
      <Fragment key={start}>
        {translation?.inPlace !== true &&
          createElement(
            mark === undefined ? 'span' : 'mark',
            {
              'data-at': start,
              className: classes.filter(Boolean).join(' '),
              style: { backgroundColor: mark?.color },
            },
            run.text.slice(start - run.start, end - run.start),
          )}
        {translation?.end === end && (
          <TranslationView {...{ translation, actions }} isAwaited={selection?.end === end} />
        )}
      </Fragment>
    );
  });
}

function drawBranch(branch: Branch, overlays: Overlays): ReactNode {
  const { tag, picture, link, counts } = branch;
  if (tag === 'img') return picture !== undefined && <img {...picture} draggable={false} />;
  if (tag === 'br' || tag === 'hr') return createElement(tag);
  const children = drawNodes(branch.children, overlays);
  if (link === undefined || children.length === 0) return createElement(tag, counts, children);
  const follow = (): void => overlays.actions.onLink(link);
  return (
    <a
      role="link"
      tabIndex={0}
      onClick={follow}
      onKeyDown={({ key }) => key === 'Enter' && follow()}
    >
      {children}
    </a>
  );
}

function drawNodes(nodes: SectionNode[], overlays: Overlays): ReactElement[] {
  return nodes.map((node, i) => (
    <Fragment key={i}>
      {'tag' in node ? drawBranch(node, overlays) : drawRun(node, overlays)}
    </Fragment>
  ));
}

export const SectionView = memo(function SectionView({
  index,
  section,
  marks,
  selection,
  translations,
  actions,
}: Overlays & { index: number; section: Section }): ReactNode {
  return drawNodes(section.nodes, {
    actions,
    marks: marks.filter((each) => each.section === index),
    translations: translations.filter((each) => each.section === index),
    selection: selection?.section === index ? selection : null,
  });
});
