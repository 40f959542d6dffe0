import { t } from 'i18next';

import { causeOf, documentTypeOf, LIMITS, MEGABYTE } from '@/core/reader/limits';

import type { PickedFile } from '../platform/picked-file';

export const PACK_EXTENSION = '.pack';

type Offer = Pick<PickedFile, 'name' | 'size'>;

export function isPack({ name }: Offer): boolean {
  return name.toLowerCase().endsWith(PACK_EXTENSION);
}

/** Why a file is refused by its name and size alone, if it is. */
export function refusalOf(offer: Offer): { status: number; body: string } | undefined {
  if (offer.size > LIMITS.file * MEGABYTE)
    return { status: 413, body: t('transfer.tooLarge', { size: LIMITS.file }) };
  try {
    if (!isPack(offer)) documentTypeOf(offer);
    return undefined;
  } catch (error) {
    const cause = causeOf(error);
    return cause === 'unknownType'
      ? { status: 415, body: t('transfer.unknownType') }
      : { status: 422, body: t(`reader.causes.${cause}`, LIMITS) };
  }
}
