/** Tesseract, in a worker thread a language that starts when it is first needed. */
import path from 'node:path';

import type { Page, Worker } from 'tesseract.js';

import type { OcrLanguage } from '@/core/protocol/ocr';

import { ApiFailure } from '../failures';

const DATA_NAMES: Record<OcrLanguage, string> = { es: 'spa', zh: 'chi_sim' };

export interface RecognizerLimits {
  /** Images are read one at a time. This many may be in line, and so many from one client. */
  waiting: number;
  waitingEach: number;
  /** A picture of noise could keep Tesseract busy for minutes. */
  milliseconds: number;
}
const LIMITS: RecognizerLimits = { waiting: 12, waitingEach: 3, milliseconds: 18_000 };

async function startWorker(language: OcrLanguage): Promise<Worker> {
  const { default: tesseract } = await import('tesseract.js');
  const name = DATA_NAMES[language];
  const folder = path.dirname(require.resolve(`@tesseract.js-data/${name}`));
  // A failure to load the data reaches only the handler, and without one it would end the process.
  const worker = await new Promise<Worker>((resolve, reject) => {
    const options = {
      langPath: path.join(folder, '4.0.0_best_int'),
      cacheMethod: 'none',
      errorHandler: reject,
    };
    tesseract.createWorker(name, tesseract.OEM.LSTM_ONLY, options).then(resolve, reject);
  });
  // Sauvola's threshold copes with the shadows of a photo.
  await worker.setParameters({ thresholding_method: '2', user_defined_dpi: '300' });
  return worker;
}

export class Recognizer {
  private readonly workers = new Map<OcrLanguage, Worker>();
  private readonly clients: string[] = [];
  private lastJob: Promise<unknown> = Promise.resolve();

  constructor(private readonly limits = LIMITS) {}

  async read(image: Buffer, language: OcrLanguage, client: string): Promise<Page> {
    const { clients, limits } = this;
    if (
      clients.length >= limits.waiting ||
      clients.filter((each) => each === client).length >= limits.waitingEach
    )
      throw new ApiFailure('tooMany', 'Too many images are waiting to be read');
    clients.push(client);
    const job = this.lastJob
      .then(() => this.recognize(image, language))
      .finally(() => clients.shift());
    this.lastJob = job.catch(() => undefined);
    return job;
  }

  async close(): Promise<void> {
    await this.lastJob;
    await Promise.all(Array.from(this.workers.values(), (worker) => worker.terminate()));
  }

  private async recognize(image: Buffer, language: OcrLanguage): Promise<Page> {
    const worker = this.workers.get(language) ?? (await startWorker(language));
    this.workers.set(language, worker);
    let timer: NodeJS.Timeout | undefined;
    const late = new Promise<never>((_, reject) => {
      const failure = new ApiFailure('timeout', 'The image took too long to read');
      timer = setTimeout(reject, this.limits.milliseconds, failure);
    });
    try {
      return (
        await Promise.race([worker.recognize(image, {}, { text: false, blocks: true }), late])
      ).data;
    } catch (error) {
      // It is still busy, or its decoder gave up half-way.
      this.workers.delete(language);
      await worker.terminate();
      throw error instanceof ApiFailure
        ? error
        : new ApiFailure('unsupported', 'The image is damaged');
    } finally {
      clearTimeout(timer);
    }
  }
}
