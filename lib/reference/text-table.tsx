import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { plainText } from '@/core/reference/model';
import type { RichText } from '@/core/reference/model';

import { Text, View } from '../platform/primitives';
import { Rich } from './rich-text';

/** Widths in pixels at the table's text size. */
const LETTER_WIDTH = 7.4;
const CELL_PADDING = 14;
const MARGINS = 34;

/** In letters, with a Chinese character as two. */
const widthOf = (text: string): number => text.replace(/[^\0-\u2e7f]/g, '..').length;

/** A column is at least as wide as its longest word, and shares the rest by how much text it has. */
function measure(cells: RichText[], fontScale: number): { flexBasis: number; flexGrow: number } {
  const texts = cells.map(plainText);
  const longestWord = Math.max(
    4,
    ...texts.flatMap((text) => text.split(/[^!-\u2e7f]/)).map(widthOf),
  );
  const flexGrow = Math.sqrt(1 + Math.max(0, Math.max(...texts.map(widthOf)) - longestWord));
  return { flexBasis: CELL_PADDING + LETTER_WIDTH * fontScale * longestWord, flexGrow };
}

interface TextTableProps {
  header: RichText[];
  rows: RichText[][];
}

/** Where the columns cannot fit, each row becomes a small list under its first cell. */
function StackedTable({ header, rows }: TextTableProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-card border border-rule">
      {rows.map((row, place) => (
        <View key={place} className="-mt-px border-t border-rule px-3 py-2">
          {row.map((cell, column) => (
            <Text
              key={column}
              className={`text-sm text-ink ${column === 0 ? 'font-semibold' : ''}`}
            >
              <Text className="font-normal text-muted">
                {`${plainText(header[column] ?? [])}  `.trimStart()}
              </Text>
              <Rich text={cell} />
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

export function TextTable({ header, rows }: TextTableProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const all = [header, ...rows];
  const columns = header.map((_, column) =>
    measure(
      all.map((row) => row[column] ?? []),
      fontScale,
    ),
  );
  if (columns.reduce((sum, { flexBasis }) => sum + flexBasis, MARGINS) > width)
    return <StackedTable header={header} rows={rows} />;
  return (
    <View role="table" className="overflow-hidden rounded-card border border-rule">
      {all.map((row, place) => (
        <View
          key={place}
          role="row"
          className={`flex-row ${place === 0 ? 'bg-well' : 'border-t border-rule'}`}
        >
          {row.map((cell, column) => (
            <Text
              key={column}
              role={place === 0 ? 'columnheader' : 'cell'}
              className={`min-w-0 py-2 pl-2 pr-1.5 text-sm text-ink ${place === 0 ? 'font-semibold' : ''}`}
              style={columns[column]}
            >
              <Rich text={cell} />
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
