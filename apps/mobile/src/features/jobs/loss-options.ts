export const LOSS_CLASS_OPTIONS = [1, 2, 3, 4].map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `Class ${value}`,
}));

export const CATEGORY_OPTIONS = [1, 2, 3].map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `Category ${value}`,
}));

export const LOSS_CLASS_DESCRIPTIONS: Record<number, string> = {
  1: 'Part of a room is wet, with little absorbed.',
  2: 'Whole rooms are wet, with water wicked up the walls.',
  3: 'Ceilings, walls and floors are wet, often from above.',
  4: 'Water is bound in hardwood, plaster or concrete.',
};

export const CATEGORY_DESCRIPTIONS: Record<number, string> = {
  1: 'Clean water, such as a supply line.',
  2: 'Contaminated water, such as a washer discharge.',
  3: 'Grossly contaminated water, such as sewage or a flood.',
};
