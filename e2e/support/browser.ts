import type { LaunchOptions } from '@playwright/test';
import { existsSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { encode } from 'uqr';

const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const VIDEO_WIDTH = 640;
const VIDEO_HEIGHT = 480;

interface MediaFiles {
  /** A Y4M or MJPEG video that the camera shows. */
  cameraFile?: string;
  /** A WAV file that the microphone hears, once. */
  microphoneFile?: string;
}

/** At the top of a test file: `test.use({ launchOptions: createLaunchOptions({ cameraFile }) })`. */
export function createLaunchOptions({
  cameraFile,
  microphoneFile,
}: MediaFiles = {}): LaunchOptions {
  const args = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
  if (cameraFile) args.push(`--use-file-for-fake-video-capture=${cameraFile}`);
  if (microphoneFile) args.push(`--use-file-for-fake-audio-capture=${microphoneFile}%noloop`);
  return { executablePath: process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(existsSync), args };
}

/** Writes a one-frame video of a QR code and returns its path, for use as `cameraFile`. */
export function writeQrCodeVideo(text: string): string {
  const { data, size } = encode(text, { border: 4 });
  const modulePixels = Math.floor(VIDEO_HEIGHT / 1.5 / size);
  const left = Math.floor((VIDEO_WIDTH - size * modulePixels) / 2);
  const top = Math.floor((VIDEO_HEIGHT - size * modulePixels) / 2);
  const luma = Buffer.alloc(VIDEO_WIDTH * VIDEO_HEIGHT).map((_, index) => {
    const row = Math.floor((Math.floor(index / VIDEO_WIDTH) - top) / modulePixels);
    const column = Math.floor(((index % VIDEO_WIDTH) - left) / modulePixels);
    return data[row]?.[column] ? 16 : 235;
  });
  const neutralChroma = Buffer.alloc(luma.length / 2, 128);
  const header = Buffer.from(`YUV4MPEG2 W${VIDEO_WIDTH} H${VIDEO_HEIGHT} F10:1 C420jpeg\nFRAME\n`);

  const videoPath = path.join(mkdtempSync(path.join(tmpdir(), 'dito-camera-')), 'qr.y4m');
  writeFileSync(videoPath, Buffer.concat([header, luma, neutralChroma]));
  return videoPath;
}
