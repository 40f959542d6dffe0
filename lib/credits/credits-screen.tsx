import { useState } from 'react';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import libraries from '@/build/libraries.json';
import { uniqueBy } from '@/core/collections';
import type { LibraryCredit } from '@/core/protocol/libraries';

import { Icon } from '../components/icon';
import { Screen, Scroller } from '../components/screen';
import { Sheet } from '../components/sheet';
import { Card, Heading, Row } from '../components/surfaces';
import { useGradualCount } from '../hooks/use-gradual';
import { useText } from '../i18n/text-context';
import { usePacks } from '../packs/packs';
import { Text } from '../platform/primitives';
import { creditName } from '../words/source-line';

const LIBRARIES = libraries as LibraryCredit[];

export function CreditsScreen(): ReactElement {
  const t = useText();
  const [opened, setOpened] = useState<LibraryCredit | null>(null);
  const credits = uniqueBy(
    usePacks().flatMap((pack) => pack.credits),
    ({ id }) => id,
  );
  const shown = useGradualCount(LIBRARIES, 8);
  return (
    <Screen title={t('credits.title')}>
      <Scroller>
        <Card className="p-4">
          <Text className="text-sm text-ink">{t('credits.ownContent')}</Text>
        </Card>
        <Heading>{t('credits.data')}</Heading>
        <Card>
          {credits
            .filter(({ origin }) => origin !== 'model')
            .map(({ url, ...credit }) => (
              <Row
                key={credit.id}
                title={creditName(credit, t)}
                detail={credit.licence}
                end={url !== undefined && <Icon name="open-in-new" size={18} />}
                onPress={() => void (url?.startsWith('https://') === true && Linking.openURL(url))}
              />
            ))}
        </Card>
        <Heading>{t('credits.libraries')}</Heading>
        <Card>
          {LIBRARIES.slice(0, shown).map((library) => (
            <Row
              key={library.name}
              title={library.name}
              detail={library.licence}
              onPress={() => {
                setOpened(library);
              }}
            />
          ))}
        </Card>
      </Scroller>
      {opened !== null && (
        <Sheet
          title={`${opened.name} ${opened.version}`}
          onClose={() => {
            setOpened(null);
          }}
        >
          <Text className="px-4 text-xs text-ink">
            {opened.text === '' ? opened.licence : opened.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
