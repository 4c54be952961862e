// Chromium's fake camera plays a video file, and opens it anew each time the camera starts.
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';

const FILE = join(tmpdir(), `hopwise-camera-${process.pid}.y4m`);
const SIDE = 480;
const PIXELS_PER_MODULE = 7;
const BLACK = 16;
const WHITE = 235;
const NO_COLOUR = 128;

export const CAMERA_ARGS = [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${FILE}`,
];

function drawQrCode(text) {
    const { modules } = QRCode.create(text);
    const margin = Math.floor((SIDE - modules.size * PIXELS_PER_MODULE) / 2);
    const pixels = Buffer.alloc(SIDE * SIDE, WHITE);
    for (let y = 0; y < modules.size * PIXELS_PER_MODULE; y += 1) {
        for (let x = 0; x < modules.size * PIXELS_PER_MODULE; x += 1) {
            if (modules.get(Math.floor(y / PIXELS_PER_MODULE), Math.floor(x / PIXELS_PER_MODULE))) {
                pixels[(margin + y) * SIDE + margin + x] = BLACK;
            }
        }
    }
    return pixels;
}

// The camera sees `text` as a QR code from the next time it starts.
export function putLabelInView(text) {
    const header = Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
    writeFileSync(
        `${FILE}.next`,
        Buffer.concat([header, drawQrCode(text), Buffer.alloc((SIDE * SIDE) / 2, NO_COLOUR)]),
    );
    renameSync(`${FILE}.next`, FILE);
}

export const removeLabel = () => rmSync(FILE, { force: true });
