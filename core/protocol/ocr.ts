import { z } from 'zod';

export const OCR_LANGUAGES = ['es', 'zh'] as const;
export type OcrLanguage = (typeof OCR_LANGUAGES)[number];

export const MAX_OCR_BYTES = 4 * 1024 * 1024;
export const MAX_OCR_PIXELS = 6_000_000;

export const ocrRequestSchema = z.object({
  /** A PNG, JPEG or WebP file in base64. */
  image: z.string().min(1),
  language: z.enum(OCR_LANGUAGES),
});
export type OcrRequest = z.infer<typeof ocrRequestSchema>;

/** In fractions of the image's width and height. */
const boxSchema = z.object({
  left: z.number(),
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
});
export type Box = z.infer<typeof boxSchema>;

const wordSchema = z.object({ text: z.string(), box: boxSchema });
export type OcrWord = z.infer<typeof wordSchema>;

/** The lines in reading order. */
export const ocrReplySchema = z.object({ lines: z.array(z.array(wordSchema)) });
export type OcrLines = OcrWord[][];
