export const LINE_BREAK = '\n';

/**
 * Strings joined into one, each between two line breaks. Scanning it with the native `indexOf` is
 * much faster than a JavaScript loop on an engine without a JIT.
 */
export type LineList = string;

export function joinLines(lines: Iterable<string>): LineList {
  return LINE_BREAK + Array.from(lines).join(LINE_BREAK) + LINE_BREAK;
}

/**
 * Returns the first `limit` lines that contain `fragment`. A LINE_BREAK at either end of
 * `fragment` anchors it to that end of the line.
 */
export function findLines(list: LineList, fragment: string, limit = Infinity): string[] {
  const lines: string[] = [];
  let offset = list.indexOf(fragment);
  while (offset !== -1 && lines.length < limit) {
    const start = list.lastIndexOf(LINE_BREAK, offset) + 1;
    const end = list.indexOf(LINE_BREAK, start);
    if (end === -1) break;
    lines.push(list.slice(start, end));
    offset = list.indexOf(fragment, end);
  }
  return lines;
}
