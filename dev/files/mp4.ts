import { keyFrame, PICTURE_PARAMETERS, repeatFrame, sequenceParameters, type Size } from './h264';

export interface Slideshow extends Size {
  /** Three bytes a pixel. */
  slides: Buffer[];
  secondsPerSlide: number;
  /** Where it was recorded, as a phone notes it: `+35.6892+051.3890/`. */
  location?: string;
}

const FRAMES_PER_SECOND = 5;

const hex = (digits: string): Buffer => Buffer.from(digits, 'hex');
const zeros = (count: number): Buffer => Buffer.alloc(count);
const numbers = (bytes: number, values: number[]): Buffer =>
  hex(values.map((value) => value.toString(16).padStart(2 * bytes, '0')).join(''));
const u16 = (...values: number[]): Buffer => numbers(2, values);
const u32 = (...values: number[]): Buffer => numbers(4, values);

function box(type: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([u32(8 + body.length), Buffer.from(type, 'latin1'), body]);
}

const UNTURNED = u32(0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000);

function codecDescription(size: Size): Buffer {
  const sequence = sequenceParameters(size);
  const parameters = [
    u16(sequence.length),
    sequence,
    hex('01'),
    u16(PICTURE_PARAMETERS.length),
    PICTURE_PARAMETERS,
  ];
  const picture = [
    zeros(6),
    u16(1),
    zeros(16),
    u16(size.width, size.height),
    u32(0x480000, 0x480000, 0),
    u16(1),
  ];
  const codec = box(
    'avc1',
    ...picture,
    zeros(32),
    u16(24, 0xffff),
    box('avcC', hex('0142c01effe1'), ...parameters),
  );
  return box('stsd', u32(0, 1), codec);
}

/** A silent MP4 that shows each slide in turn, and really plays and seeks. */
export function makeMp4({ slides, secondsPerSlide, location, ...size }: Slideshow): Buffer {
  const perSlide = secondsPerSlide * FRAMES_PER_SECOND;
  const frames = slides
    .flatMap((slide, index) =>
      Array.from({ length: perSlide }, (_, at) =>
        at === 0 ? keyFrame(slide, size, index) : repeatFrame(size, at),
      ),
    )
    .map((frame) => Buffer.concat([u32(frame.length), frame]));
  const count = frames.length;
  const timing = u32(0, 0, 0, FRAMES_PER_SECOND, count);

  const notes = location
    ? [box('udta', box('©xyz', u16(location.length, 0x15c7), Buffer.from(location)))]
    : [];

  const index = (dataOffset: number): Buffer => {
    const samples = box(
      'stbl',
      codecDescription(size),
      box('stts', u32(0, 1, count, 1)),
      box('stss', u32(0, slides.length, ...slides.map((_, slide) => 1 + slide * perSlide))),
      box('stsc', u32(0, 1, 1, count, 1)),
      box(
        'stsz',
        u32(0, 0, count),
        numbers(
          4,
          frames.map((frame) => frame.length),
        ),
      ),
      box('stco', u32(0, 1, dataOffset)),
    );
    const inThisFile = box('dinf', box('dref', u32(0, 1), box('url ', u32(1))));
    const media = box(
      'mdia',
      box('mdhd', timing, u16(0x55c4, 0)),
      box('hdlr', u32(0, 0), Buffer.from('vide'), zeros(13)),
      box('minf', box('vmhd', u32(1, 0, 0)), inThisFile, samples),
    );
    const track = box(
      'tkhd',
      u32(3, 0, 0, 1, 0, count),
      zeros(16),
      UNTURNED,
      u16(size.width, 0, size.height, 0),
    );
    const movie = box('mvhd', timing, u32(0x10000), u16(0x100), zeros(10), UNTURNED, zeros(24), u32(2));
    return Buffer.concat([
      box('ftyp', Buffer.from('isom'), u32(0), Buffer.from('isomavc1')),
      box('moov', movie, box('trak', track, media), ...notes),
    ]);
  };
  return Buffer.concat([index(index(0).length + 8), box('mdat', Buffer.concat(frames))]);
}

/** A tiny video that is red, then green, then blue. */
export function makeColourMp4(secondsPerSlide = 10, location?: string): Buffer {
  const size = { width: 64, height: 48 };
  const slides = ['ff0000', '00ff00', '0000ff'].map((colour) =>
    Buffer.alloc(3 * size.width * size.height, colour, 'hex'),
  );
  return makeMp4({ ...size, slides, secondsPerSlide, location });
}
