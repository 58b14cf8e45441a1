/** Draws stand-ins for job site photos: a room in perspective, and what the crew found in it. */
import sharp from 'sharp';

const WALL_COLORS = { cream: '#E8DFCB', sage: '#C5CFBD', slate: '#B9C4CF', white: '#ECEAE4' };
const FLOOR_COLORS = { oak: '#A9794A', carpet: '#8D8577', tile: '#CFC8BA', slab: '#8E9193' };

const drawStuds = (): string =>
  [205, 275, 345, 415, 485, 555]
    .map((x) => `<rect x="${x}" y="285" width="13" height="105" fill="#D9B47C"/>`)
    .join('');

/** Each is drawn over the room, in its 800 × 600 view box. The back wall ends at y = 390. */
const SUBJECTS = {
  stain: `
    <path d="M170 390V322Q215 290 265 312T370 296T480 318T630 300V390Z" fill="#6B5428" opacity=".42" filter="url(#feathered)"/>
    <ellipse cx="400" cy="455" rx="255" ry="58" fill="#22303A" opacity=".45" filter="url(#feathered)"/>
    <ellipse cx="350" cy="446" rx="90" ry="12" fill="#FFFFFF" opacity=".3" filter="url(#soft)"/>`,
  floodCut: `
    <rect x="170" y="285" width="460" height="105" fill="#3B3129"/>${drawStuds()}
    <rect x="170" y="378" width="460" height="13" fill="#B58D56"/>
    <rect x="170" y="281" width="460" height="5" fill="#FAF8F2"/>`,
  airMover: `
    <ellipse cx="330" cy="522" rx="135" ry="20" opacity=".45" filter="url(#soft)"/>
    <path d="M310 468H455V518H310Z" fill="#1650A8"/><rect x="447" y="472" width="12" height="42" fill="#10151C"/>
    <path d="M270 372Q300 335 335 372" fill="none" stroke="#10151C" stroke-width="11"/>
    <circle cx="302" cy="440" r="80" fill="#1F66D0"/><circle cx="302" cy="440" r="52" fill="#10151C"/>
    <g fill="none" stroke="#66717F" stroke-width="3"><circle cx="302" cy="440" r="42"/><circle cx="302" cy="440" r="29"/><circle cx="302" cy="440" r="16"/></g>`,
  dehumidifier: `
    <ellipse cx="545" cy="506" rx="105" ry="17" opacity=".45" filter="url(#soft)"/>
    <path d="M490 290V232H600V290" fill="none" stroke="#20262E" stroke-width="9" stroke-linejoin="round"/>
    <circle cx="478" cy="480" r="27" fill="#14181D"/><circle cx="612" cy="480" r="27" fill="#14181D"/>
    <rect x="475" y="280" width="140" height="220" rx="18" fill="#B9282B"/>
    <rect x="510" y="296" width="70" height="26" rx="5" fill="#14181D"/><rect x="518" y="303" width="36" height="12" fill="#8FE3B0"/>
    <path d="M495 360H595M495 380H595M495 400H595M495 420H595M495 440H595M495 460H595" stroke="#5B1214" stroke-width="9"/>`,
  meter: `
    <rect x="338" y="215" width="150" height="300" rx="30" opacity=".4" filter="url(#soft)"/>
    <path d="M378 200V160M422 200V160" stroke="#7C838B" stroke-width="5"/>
    <rect x="325" y="195" width="150" height="300" rx="30" fill="#F0B41C"/><rect x="341" y="217" width="118" height="256" rx="18" fill="#1B2026"/>
    <rect x="353" y="235" width="94" height="78" rx="6" fill="#C4D6BC"/>
    <path d="M370 252H394V274H374M394 274V296H370M406 252H430V296H406ZM406 274H430" fill="none" stroke="#1B2026" stroke-width="6"/>
    <circle cx="378" cy="380" r="15" fill="#48515C"/><circle cx="422" cy="380" r="15" fill="#48515C"/><circle cx="400" cy="428" r="19" fill="#C93434"/>`,
};

export interface PhotoScene {
  wall: keyof typeof WALL_COLORS;
  floor: keyof typeof FLOOR_COLORS;
  /** From back to front. */
  subjects: (keyof typeof SUBJECTS)[];
  isPortrait?: boolean;
}

function drawFloorLines(): string {
  return Array.from({ length: 11 }, (_, index) => {
    const backX = 170 + index * 46;
    return `<path d="M${backX} 390L${400 + (backX - 400) * 2.9} 600"/>`;
  }).join('');
}

function drawSceneSvg({ wall, floor, subjects, isPortrait }: PhotoScene, sizePx: number): string {
  const size = isPortrait
    ? `width="${sizePx * 0.75}" height="${sizePx}" viewBox="175 0 450 600"`
    : `width="${sizePx}" height="${sizePx * 0.75}" viewBox="0 0 800 600"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>
    <filter id="soft" x="-30%" y="-150%" width="160%" height="400%"><feGaussianBlur stdDeviation="8"/></filter>
    <filter id="feathered" y="-30%" height="160%"><feGaussianBlur stdDeviation="3"/></filter>
    <radialGradient id="light" cy=".38" r=".75"><stop offset=".35" stop-opacity="0"/><stop offset="1" stop-opacity=".42"/></radialGradient>
    <rect width="800" height="600" fill="${WALL_COLORS[wall]}"/>
    <path d="M170 0V390L0 475V0ZM630 0V390L800 475V0Z" opacity=".13"/>
    <path d="M170 390H630L800 475V600H0V475Z" fill="${FLOOR_COLORS[floor]}"/>
    <g stroke="#000000" stroke-width="1.5" opacity="${floor === 'oak' || floor === 'tile' ? 0.2 : 0}">${drawFloorLines()}</g>
    <path d="M0 452L170 372H630L800 452V475L630 390H170L0 475Z" fill="#F7F5EF"/>
    <rect x="255" y="55" width="190" height="150" fill="#CFE4F4" stroke="#FBFAF6" stroke-width="12"/>
    <path d="M350 55V205M255 130H445" stroke="#FBFAF6" stroke-width="6"/>
    ${subjects.map((subject) => SUBJECTS[subject]).join('')}
    <rect width="800" height="600" fill="url(#light)"/>
  </svg>`;
}

/** Returns a JPEG whose longer side is `sizePx`. */
export function drawDemoPhoto(scene: PhotoScene, sizePx: number): Promise<Buffer> {
  return sharp(Buffer.from(drawSceneSvg(scene, sizePx)))
    .jpeg({ quality: 88 })
    .toBuffer();
}
