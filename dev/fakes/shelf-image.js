const WIDTH = 640;
const HEIGHT = 480;
const SHELF_HEIGHT = 120;
const PACK_COLORS = [
  '#D9433B',
  '#E89B1C',
  '#1F9B62',
  '#2F6FD0',
  '#7A4FC9',
  '#F2D14B',
];
// 8×8 grey pixels, for Jest, which has no canvas.
const PLAIN_JPEG_URI =
  'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AX//Z';

const fillBox = (context, color, x, y, width, height) => {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(x, y, width, height, 3);
  context.fill();
};

/** Draws three packs of one product, and returns their total width. */
const drawProduct = (context, left, bottom, variant) => {
  const color = PACK_COLORS[variant % PACK_COLORS.length];
  const width = 30 + (variant % 4) * 7;
  const height = 58 + (variant % 5) * 8;
  for (let index = 0; index < 3; index += 1) {
    const x = left + index * (width + 4);
    const y = bottom - height;
    fillBox(context, '#00000030', x + 4, y + 4, width, height - 4);
    fillBox(context, color, x, y, width, height);
    fillBox(context, '#FFFFFFD0', x + 5, y + 18, width - 10, height / 3);
    fillBox(context, '#00000028', x, y, width, 8);
  }
  return 3 * (width + 4);
};

/** A JPEG data URI of a shop shelf. The same `path` always gives the same image. */
export const drawShelfImage = path => {
  if (!globalThis.document) {
    return PLAIN_JPEG_URI;
  }
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  const variants = [...path]
    .reverse()
    .map(character => character.charCodeAt(0));
  let productIndex = 0;

  fillBox(context, '#D8CDBB', -4, -4, WIDTH + 8, HEIGHT + 8);
  for (let top = 0; top < HEIGHT; top += SHELF_HEIGHT) {
    const bottom = top + SHELF_HEIGHT - 14;
    fillBox(context, '#00000020', 0, top, WIDTH, 12);
    for (let left = 10; left < WIDTH; productIndex += 1) {
      const variant = variants[productIndex % variants.length] + productIndex;
      left += drawProduct(context, left, bottom, variant) + 8;
    }
    fillBox(context, '#7A5A3C', -4, bottom, WIDTH + 8, 14);
  }
  return canvas.toDataURL('image/jpeg', 0.7);
};
