// The simplest legal H.264: a key frame stores its pixels raw (I_PCM), and other frames repeat the one before.
// It needs no encoder on the machine, and every phone and browser plays it.

export interface Size {
  /** Multiples of 16. */
  width: number;
  height: number;
}

const bits = (value: number, count: number): string => value.toString(2).padStart(count, '0');
const golomb = (value: number): string => bits(value + 1, 2 * (value + 1).toString(2).length - 1);

function pack(...fields: string[]): Buffer {
  const groups = fields.join('').match(/.{1,8}/g) ?? [];
  return Buffer.from(groups.map((group) => Number.parseInt(group.padEnd(8, '0'), 2)));
}

const STOP = '1';
const [ZERO, NO, YES] = [golomb(0), '0', '1'];
const FRAME_NUMBER_BITS = 4;
const RAW_BLOCK = golomb(25);

/** Baseline profile, level 3, one reference frame, shown in decoding order. */
export function sequenceParameters({ width, height }: Size): Buffer {
  const blocks = [golomb(width / 16 - 1), golomb(height / 16 - 1)];
  return pack(bits(0x6742c01e, 32), ZERO, ZERO, golomb(2), golomb(1), NO, ...blocks, YES, YES, NO, NO, STOP);
}

export const PICTURE_PARAMETERS = Buffer.from('68ce3880', 'hex');

const LUMA = [66, 129, 25, 16] as const;
const BLUE = [-38, -74, 112, 128] as const;
const RED = [112, -94, -18, 128] as const;

/** `rgb` holds three bytes a pixel. Neighbouring key frames must differ in `index`. */
export function keyFrame(rgb: Buffer, { width, height }: Size, index: number): Buffer {
  const header = [
    bits(0x65, 8),
    ZERO,
    golomb(7),
    ZERO,
    bits(0, FRAME_NUMBER_BITS),
    golomb(index % 2),
    NO,
    NO,
    ZERO,
  ];
  const parts: Buffer[] = [];
  const sample = (
    x: number,
    y: number,
    [r, g, b, offset]: readonly [number, number, number, number],
  ): number => {
    const at = 3 * (y * width + x);
    return offset + ((r * rgb.readUInt8(at) + g * rgb.readUInt8(at + 1) + b * rgb.readUInt8(at + 2)) >> 8);
  };
  for (let top = 0; top < height; top += 16) {
    for (let start = 0; start < width; start += 16) {
      const block = Buffer.alloc(384);
      for (let i = 0; i < 256; i++) block[i] = sample(start + (i % 16), top + (i >> 4), LUMA);
      for (let i = 0; i < 64; i++) {
        block[256 + i] = sample(start + 2 * (i % 8), top + 2 * (i >> 3), BLUE);
        block[320 + i] = sample(start + 2 * (i % 8), top + 2 * (i >> 3), RED);
      }
      parts.push(parts.length === 0 ? pack(...header, RAW_BLOCK) : pack(RAW_BLOCK), block);
    }
  }
  return Buffer.concat([...parts, pack(STOP)]);
}

/** `position` counts from the last key frame. */
export function repeatFrame({ width, height }: Size, position: number): Buffer {
  const frameNumber = bits(position % 2 ** FRAME_NUMBER_BITS, FRAME_NUMBER_BITS);
  const skipEveryBlock = golomb((width * height) / 256);
  return pack(bits(0x41, 8), ZERO, golomb(5), ZERO, frameNumber, NO, NO, NO, ZERO, skipEveryBlock, STOP);
}
