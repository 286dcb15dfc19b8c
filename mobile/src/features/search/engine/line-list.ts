/** Prepended to a fragment, it anchors the fragment to the start of a line. */
export const LINE_START = '\n ';
/** Appended to a fragment, it anchors the fragment to the end of a line. */
export const LINE_END = ' \n';

/**
 * Strings joined into one, with a space on both sides of every word. Scanning it with the native
 * `indexOf` is much faster than a JavaScript loop on an engine without a JIT.
 */
export type LineList = string;

export function joinLines(lines: string[]): LineList {
  return LINE_START + lines.join(' \n ') + LINE_END;
}

/** Returns the first `limit` lines that contain `fragment`, which must not be empty. */
export function findLines(list: LineList, fragment: string, limit = Infinity): string[] {
  const lines: string[] = [];
  let lineEnd = 0;
  while (lines.length < limit) {
    const offset = list.indexOf(fragment, lineEnd);
    if (offset === -1) break;
    lineEnd = list.indexOf('\n', offset + 1);
    lines.push(list.slice(list.lastIndexOf('\n', offset), lineEnd).trim());
  }
  return lines;
}
