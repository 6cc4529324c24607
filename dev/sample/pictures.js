const WIDTH = 640;
const HEIGHT = 480;
const BMP_HEADER_BYTE_COUNT = 54;

// Upper sky, lower sky, sun, far hill and near hill.
const PALETTES = [
  [0x8ec5f0, 0xe8f4fb, 0xfff3c4, 0x7fae7a, 0x4e8b58],
  [0xf9d9a8, 0xfdf0da, 0xffffff, 0xe48a3c, 0xbf4a28],
  [0x27336e, 0x8a7fc0, 0xfff0bd, 0x2c3160, 0x181c3e],
  [0xf5a068, 0xfde3ae, 0xfff8e0, 0xb4654d, 0x6f3f46],
  [0xf6c4d4, 0xfdeef2, 0xffffff, 0xe491ae, 0x93b07f],
  [0x6db8e8, 0xd9f1f8, 0xffffff, 0x3e95c5, 0xead8a8],
];

function getChannel(color, channelIndex) {
  return (color >> (8 * channelIndex)) & 0xff;
}

function createBitmapFile() {
  const bytes = new Uint8Array(BMP_HEADER_BYTE_COUNT + WIDTH * HEIGHT * 3);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d);
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, BMP_HEADER_BYTE_COUNT, true);
  header.setUint32(14, 40, true);
  header.setInt32(18, WIDTH, true);
  header.setInt32(22, -HEIGHT, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);
  return bytes;
}

/** Returns a landscape as a 24-bit BMP file, which phones and browsers both decode. */
export function drawLandscape(random, pictureIndex) {
  const [upperSky, lowerSky, sun, farHill, nearHill] = PALETTES[pictureIndex % PALETTES.length];
  const sunX = WIDTH * (0.3 + 0.4 * random.nextFraction());
  const phase = random.nextFraction() * 2 * Math.PI;
  const bytes = createBitmapFile();

  function blendPixel(offset, color, coverage) {
    if (coverage <= 0) return;
    for (let channelIndex = 0; channelIndex < 3; channelIndex += 1) {
      const difference = getChannel(color, channelIndex) - bytes[offset + channelIndex];
      bytes[offset + channelIndex] += difference * Math.min(1, coverage);
    }
  }

  for (let x = 0; x < WIDTH; x += 1) {
    const farHillY = HEIGHT * (0.6 + 0.09 * Math.sin(x / 70 + phase));
    const nearHillY = HEIGHT * (0.8 + 0.025 * Math.sin(x / 110 + 2 * phase));
    for (let y = 0; y < HEIGHT; y += 1) {
      const offset = BMP_HEADER_BYTE_COUNT + (y * WIDTH + x) * 3;
      blendPixel(offset, upperSky, 1);
      blendPixel(offset, lowerSky, y / (HEIGHT * 0.7));
      blendPixel(offset, sun, 46 - Math.sqrt((x - sunX) ** 2 + (y - HEIGHT * 0.3) ** 2));
      blendPixel(offset, farHill, y - farHillY);
      blendPixel(offset, nearHill, y - nearHillY);
    }
  }
  return bytes;
}
