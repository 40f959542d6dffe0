import type { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { ocrReplySchema } from '@/core/protocol/ocr';
import type { OcrLines, OcrRequest } from '@/core/protocol/ocr';

import { openApi } from '../api/client';
import { discardFile } from '../platform/discard-file';

/** A part at the centre of the square viewfinder, in fractions of its side. */
export interface Frame {
  width: number;
  height: number;
  /** The width in pixels that it is scaled down to. */
  pixels: number;
}

export const FRAMES = {
  live: { width: 0.8, height: 0.22, pixels: 800 },
  photo: { width: 1, height: 1, pixels: 1600 },
} satisfies Record<string, Frame>;

const JPEG_QUALITY = 0.85;

/** A JPEG in base64. Nothing outside the frame leaves the device, and no file stays on it. */
export async function capture(camera: CameraView, frame: Frame): Promise<string> {
  const picture = await camera.takePictureAsync({
    imageType: 'jpg',
    quality: JPEG_QUALITY,
    shutterSound: false,
  });
  const side = Math.min(picture.width, picture.height);
  const [width, height] = [Math.floor(side * frame.width), Math.floor(side * frame.height)];
  const [originX, originY] = [
    Math.floor((picture.width - width) / 2),
    Math.floor((picture.height - height) / 2),
  ];
  const editor = ImageManipulator.manipulate(picture.uri);
  try {
    editor.crop({ originX, originY, width, height });
    // On the web, even a resize to the same width resamples every pixel in JavaScript.
    if (width > frame.pixels) editor.resize({ width: frame.pixels });
    const image = await editor.renderAsync();
    const saved = await image.saveAsync({
      base64: true,
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    image.release();
    discardFile(saved.uri);
    return saved.base64 ?? '';
  } finally {
    editor.release();
    discardFile(picture.uri);
  }
}

export async function recognize(request: OcrRequest, signal?: AbortSignal): Promise<OcrLines> {
  const { data } = await openApi.post<unknown>('/ocr', request, { signal });
  return ocrReplySchema.parse(data).lines;
}
