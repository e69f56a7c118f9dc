// Random choices, which a test makes repeatable by seeding Math.random.
export const chance = (odds: number) => Math.random() < odds;
export const pick = <T>(items: readonly T[]) => items[Math.floor(Math.random() * items.length)];
export const upTo = (most: number) => Math.ceil(Math.random() * most);
