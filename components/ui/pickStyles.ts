import { clsx } from 'clsx';

/** Returns the styles named unconditionally, plus those whose condition is true. */
export function pickStyles<Styles extends object>(
  styles: Styles,
  ...names: NoInfer<(keyof Styles & string) | Partial<Record<keyof Styles, boolean>>>[]
): Styles[keyof Styles][] {
  return clsx(names)
    .split(' ')
    .map((name) => styles[name as keyof Styles]);
}
