import { useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ContentsEntry } from '@/core/reader/book';
import { comparePlaces, readPlace } from '@/core/reader/place';

import { Notice } from '../components/notice';
import { Overlay } from '../components/overlay';
import { TabStrip } from '../components/tab-strip';
import { Touchable } from '../components/touchable';
import { useText } from '../i18n/text-context';
import type { Highlight } from '../notes/highlights';
import { NoteCard } from '../notes/note-card';
import { Text, View } from '../platform/primitives';
import { useIsCramped } from '../theme/large-text';
import type { Destination } from './page/page-props';
import type { Way } from './use-position';

interface DrawerProps {
  contents: ContentsEntry[];
  current: number;
  highlights: Highlight[];
  onChoose: (destination: Destination, way: Way) => void;
  onClose: () => void;
}

/** By the number of lines. */
const ROW_HEIGHT = { 1: 48, 2: 56 };
/** The current chapter opens this many rows down. */
const ROWS_ABOVE = 4;

function Chapters({ contents, current, onChoose }: DrawerProps): ReactElement {
  const t = useText();
  const screen = useWindowDimensions();
  const lines = useIsCramped() ? 2 : 1;
  const height = ROW_HEIGHT[lines] * Math.max(1, screen.fontScale);
  const lastTop = contents.length - Math.floor(screen.height / height) + 1;
  return (
    <FlatList
      data={contents}
      initialNumToRender={20}
      initialScrollIndex={Math.max(0, Math.min(current - ROWS_ABOVE, lastTop))}
      getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
      ListEmptyComponent={<Notice icon="format-list-bulleted" title={t('reader.noContents')} />}
      renderItem={({ item: { title, depth, link }, index }) => (
        <View
          className={index === current ? 'bg-tint' : ''}
          style={{ height, paddingLeft: 16 * Math.min(depth, 3) }}
        >
          <Touchable
            role="link"
            aria-current={index === current}
            className="flex-1 justify-center px-4"
            onPress={() => onChoose({ link }, 'chapter')}
          >
            <Text
              numberOfLines={lines}
              className={`text-base ${index === current ? 'font-semibold text-link' : 'text-ink'}`}
            >
              {title}
            </Text>
          </Touchable>
        </View>
      )}
    />
  );
}

function Highlights({ highlights, onChoose }: DrawerProps): ReactElement {
  const t = useText();
  return (
    <FlatList
      contentContainerClassName="px-4 py-2"
      data={[...highlights].sort((a, b) => comparePlaces(readPlace(a.range), readPlace(b.range)))}
      ListEmptyComponent={
        <Notice
          icon="marker"
          title={t('reader.noHighlights')}
          detail={t('reader.noHighlightsHint')}
        />
      }
      renderItem={({ item }) => (
        <NoteCard highlight={item} onPress={() => onChoose({ place: item.range }, 'note')} />
      )}
    />
  );
}

export function ContentsDrawer(props: DrawerProps): ReactElement {
  const t = useText();
  const { top, bottom, left } = useSafeAreaInsets();
  const [tab, setTab] = useState<'contents' | 'highlights'>('contents');
  const List = tab === 'contents' ? Chapters : Highlights;
  return (
    <Overlay dimmed label={t('reader.contents')} onClose={props.onClose}>
      <View
        className="w-[85%] max-w-md flex-1 bg-card"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
      >
        <TabStrip
          tabs={(['contents', 'highlights'] as const).map((value) => ({
            value,
            label: t(`reader.${value}`),
          }))}
          selected={tab}
          onSelect={setTab}
        />
        <List
          {...props}
          onChoose={(destination, way) => {
            props.onChoose(destination, way);
            props.onClose();
          }}
        />
      </View>
    </Overlay>
  );
}
