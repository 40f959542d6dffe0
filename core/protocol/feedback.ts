import { z } from 'zod';

export const FEEDBACK_CATEGORIES = ['content', 'fault', 'idea', 'other'] as const;
export const LONGEST_FEEDBACK = 2000;
export const LARGEST_SCREENSHOT_MB = 10;
/** Base64 takes four characters for three bytes. */
export const LONGEST_SCREENSHOT = Math.ceil((LARGEST_SCREENSHOT_MB * 2 ** 20) / 3) * 4;

export const feedbackSchema = z.object({
  /** Chosen by the sender, so that sending twice is harmless. */
  id: z.uuid(),
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z.string().trim().min(1).max(LONGEST_FEEDBACK),
  /** The app's version and platform. */
  app: z.string().max(100).default(''),
  screenshot: z
    .string()
    .max(LONGEST_SCREENSHOT)
    .nullable()
    .default(null)
    .describe('A PNG, JPEG or WebP image in base64'),
});
export type Feedback = z.infer<typeof feedbackSchema>;
