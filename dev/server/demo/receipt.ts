import escapeHtml from 'escape-html';
import sharp from 'sharp';

/** A till receipt, drawn as a JPEG. Its bar code makes each one a different image. */
export function drawReceipt(shop = 'Corner Cafe', total = '12.50'): Promise<Buffer> {
  const bars = [...crypto.getRandomValues(new Uint8Array(36))].map(
    (value, index) => `<rect x="${120 + index * 10}" y="600" width="${2 + (value % 7)}" height="80"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" font-family="monospace" font-size="26">
    <rect width="600" height="800" fill="#8d7f6f"/><rect x="70" y="40" width="460" height="720" fill="#fbfaf6"/>
    <text x="300" y="130" text-anchor="middle" font-size="32" font-weight="bold">${escapeHtml(shop)}</text>
    <text x="300" y="180" text-anchor="middle">Sample receipt</text>
    <path d="M110 230H490M110 380H490" stroke="black" stroke-dasharray="8 6"/>
    <text x="110" y="310">1 x Item</text><text x="490" y="310" text-anchor="end">${total}</text>
    <g font-weight="bold"><text x="110" y="450">TOTAL</text><text x="490" y="450" text-anchor="end">${total}</text></g>
    ${bars.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
