import type { Page } from 'tesseract.js';

import {
  MAX_OCR_BYTES,
  MAX_OCR_PIXELS,
  ocrReplySchema,
  ocrRequestSchema,
} from '@/core/protocol/ocr';
import type { OcrLines } from '@/core/protocol/ocr';

import type { Api } from '../api';
import type { Database } from '../database/database';
import { ApiFailure } from '../failures';
import { describeImage } from '../images';
import { limitByAddress } from '../rate-limit';
import { Recognizer } from './recognizer';

/** Live capture sends about one small image a second. */
export const OCR_LIMIT = { name: 'ocr', attempts: 300, minutes: 5 };
/** Base64 takes four characters for three bytes. */
const BODY_LIMIT = Math.ceil((MAX_OCR_BYTES * 4) / 3) + 100;
/** Out of 100. Below it a line is a table's edge or the grain of a desk. */
const LEAST_CONFIDENCE = 35;
/** From this EXIF orientation on, an image is stored on its side. */
const SIDEWAYS = 5;

function linesOf({ blocks }: Page, width: number, height: number): OcrLines {
  return (blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(({ confidence }) => confidence >= LEAST_CONFIDENCE)
    .map(({ words }) =>
      words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
        text,
        box: { left: x0 / width, top: y0 / height, right: x1 / width, bottom: y1 / height },
      })),
    );
}

export function addOcrRoutes(api: Api, db: Database): void {
  const recognizer = new Recognizer();
  api.addHook('onClose', () => recognizer.close());
  const schema = {
    summary: 'Read the Spanish or Chinese text of an image, which is not kept',
    body: ocrRequestSchema,
    response: { 200: ocrReplySchema },
  };
  const options = { schema, bodyLimit: BODY_LIMIT, onRequest: limitByAddress(db, OCR_LIMIT) };
  api.post('/ocr', options, async ({ body, ip }) => {
    const image = Buffer.from(body.image, 'base64');
    const { width, height, orientation = 1 } = describeImage(image);
    if (image.length > MAX_OCR_BYTES || width * height > MAX_OCR_PIXELS)
      throw new ApiFailure(
        'tooLarge',
        `At most ${MAX_OCR_BYTES} bytes and ${MAX_OCR_PIXELS} pixels`,
      );
    const page = await recognizer.read(image, body.language, ip);
    return {
      lines: orientation >= SIDEWAYS ? linesOf(page, height, width) : linesOf(page, width, height),
    };
  });
}
