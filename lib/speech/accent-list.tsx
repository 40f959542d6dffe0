import type { ReactElement } from 'react';

import { readRecordings, REGIONS } from '@/core/dictionary/recordings';

import { Icon } from '../components/icon';
import { Row } from '../components/surfaces';
import { usePackQuery } from '../hooks/use-query';
import { useText } from '../i18n/text-context';
import { playRecording, startPlaying, synthesize } from './player';

/** A word in each region's accent: a person's recording with its credit, or else the device's voice. */
export function AccentList({ text }: { text: string }): ReactElement {
  const t = useText();
  const { value: recordings = [] } = usePackQuery(readRecordings, text);
  return (
    <>
      {REGIONS.map((region) => {
        const recording = recordings.find((each) => each.region === region);
        if (recording === undefined && region === 'other') return null;
        return (
          <Row
            key={region}
            icon={recording === undefined ? 'robot-outline' : 'account-voice'}
            title={t(`regions.${region}`)}
            detail={
              recording === undefined
                ? t('speech.synthetic')
                : t('speech.recordedBy', { speaker: recording.speaker, licence: recording.licence })
            }
            end={<Icon name="volume-high" color="link" />}
            onPress={() => {
              startPlaying(
                recording === undefined ? synthesize(text, region, true) : playRecording(recording),
              );
            }}
          />
        );
      })}
    </>
  );
}
