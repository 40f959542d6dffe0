import type { ReactElement } from 'react';

import { Card, Heading } from '../components/surfaces';
import { Text } from '../platform/primitives';

/** A model's remarks under a heading. With none, there is no heading either. */
export function Points({
  title,
  points,
}: {
  title: string;
  points: string[];
}): ReactElement | null {
  if (points.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      <Card>
        {points.map((point, place) => (
          <Text key={place} className="-mt-px border-t border-rule px-4 py-3 text-base text-ink">
            {point}
          </Text>
        ))}
      </Card>
    </>
  );
}
