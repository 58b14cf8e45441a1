import type { Locator } from 'playwright-core';

const STEPS_PER_SEGMENT = 8;

/** Drags through `path`, given in fractions of the element's size. A single position is a tap. */
export async function dragAcross(element: Locator, path: [x: number, y: number][]): Promise<void> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not visible`);
  const { mouse } = element.page();
  for (const [index, [x, y]] of path.entries()) {
    await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: STEPS_PER_SEGMENT });
    if (index === 0) await mouse.down();
  }
  await mouse.up();
}
