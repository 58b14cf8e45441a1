import createQrCode from 'qrcode-generator';

/** The blank border that the QR standard asks for, in modules. */
const QUIET_ZONE_SIZE = 4;
const ALPHANUMERIC_PATTERN = /^[0-9A-Z $%*+./:-]+$/;

export interface QrCodeDrawing {
  viewBox: string;
  /** SVG path data of the dark modules. */
  path: string;
}

/** The library's byte mode takes one character for each byte. */
function encodeUtf8(text: string): string {
  return String.fromCharCode(...new TextEncoder().encode(text));
}

/** Error correction level Q still reads with a quarter of the code scuffed. */
export function drawQrCode(text: string): QrCodeDrawing {
  const code = createQrCode(0, 'Q');
  code.addData(encodeUtf8(text), ALPHANUMERIC_PATTERN.test(text) ? 'Alphanumeric' : 'Byte');
  code.make();

  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (code.isDark(row, column)) path += `M${column} ${row}h1v1h-1z`;
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE_SIZE;
  return { viewBox: `${-QUIET_ZONE_SIZE} ${-QUIET_ZONE_SIZE} ${size} ${size}`, path };
}
