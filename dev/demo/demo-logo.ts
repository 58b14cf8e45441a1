import sharp from 'sharp';

const LOGO_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="11" fill="#0A5AD4"/>
  <g fill="none" stroke="#FFFFFF" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round">
    <path d="M10 23L24 10L38 23M14 20V37H34V20"/>
    <path d="M24 20C21 24 19.5 26 19.5 28A4.5 4.5 0 0 0 28.5 28C28.5 26 27 24 24 20Z"/>
  </g>
</svg>`;

export function drawDemoLogo(): Promise<Buffer> {
  return sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
}

export async function uploadDemoLogo(serverUrl: string, adminToken: string): Promise<void> {
  const response = await fetch(`${serverUrl}/company/logo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${adminToken}`, 'content-type': 'image/png' },
    body: new Uint8Array(await drawDemoLogo()),
  });
  if (!response.ok) throw new Error(`PUT /company/logo answered status ${response.status}`);
}
