import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { FONT_SIZES, RADII } from './tokens';

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES) }] },
  },
});

/** Joins class names. Of two classes that set the same property, the later one wins. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
