// Checks for the inside of a `json` field.

export type Check = (value: unknown) => boolean;

export const everyOne =
  (check: Check): Check =>
  value =>
    Array.isArray(value) && value.every(check);

export const shaped =
  (checks: Record<string, Check>): Check =>
  value =>
    !!value &&
    Object.entries(checks).every(([name, check]) => check(Object(value)[name]));

export const ifThere =
  (check: Check): Check =>
  value =>
    value === undefined || value === null || check(value);
