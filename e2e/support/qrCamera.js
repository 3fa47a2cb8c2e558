import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after } from 'node:test';
import qrcode from 'qrcode';
import { scratchFolder } from '../../test-support/scratchFolder.js';

const WIDTH = 640;
const HEIGHT = 480;
const CODE_SIZE = 360;

/** A one-frame Y4M video: a plane of brightness, then two quarter-size planes of no colour. */
function videoOf(text) {
  const { modules } = qrcode.create(text);
  const scale = Math.floor(CODE_SIZE / modules.size);
  const moduleAt = (pixel, extent) => Math.floor((pixel - (extent - modules.size * scale) / 2) / scale);
  const isInside = (index) => index >= 0 && index < modules.size;
  const brightness = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, pixel) => {
    const row = moduleAt(Math.floor(pixel / WIDTH), HEIGHT);
    const column = moduleAt(pixel % WIDTH, WIDTH);
    return isInside(row) && isInside(column) && modules.get(row, column) ? 16 : 235;
  });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** A camera for Chromium, given its `browserArgs`. From its next opening it sees the code last given to `show`. */
export async function qrCamera() {
  const folder = await scratchFolder();
  after(() => folder.remove());
  const file = join(folder.path, 'camera.y4m');
  const show = (text) => writeFile(file, videoOf(text));
  await show('nothing yet');
  return { show, browserArgs: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`] };
}
