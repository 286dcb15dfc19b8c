import type { LucideIconData, LucideIconNode } from '@lucide/icons';

function createRoundedRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}` +
    `V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}

function createEllipsePath(cx: number, cy: number, rx: number, ry = rx): string {
  const arc = `A${rx} ${ry} 0 0 1`;
  return `M${cx - rx} ${cy}${arc} ${cx + rx} ${cy}${arc} ${cx - rx} ${cy}Z`;
}

function toSubpath([tag, attributes]: LucideIconNode): string {
  const readNumber = (name: string) => Number(attributes[name] ?? 0);
  switch (tag) {
    case 'path':
      // A leading relative move starts from the origin, not from the end of the previous subpath.
      return `M0 0${attributes.d}`;
    case 'line':
      return `M${attributes.x1} ${attributes.y1}L${attributes.x2} ${attributes.y2}`;
    case 'rect':
      return createRoundedRectanglePath(
        readNumber('x'),
        readNumber('y'),
        readNumber('width'),
        readNumber('height'),
        readNumber('rx'),
      );
    case 'polyline':
      return `M${attributes.points}`;
    case 'polygon':
      return `M${attributes.points}Z`;
    case 'circle':
      return createEllipsePath(readNumber('cx'), readNumber('cy'), readNumber('r'));
    case 'ellipse':
      return createEllipsePath(
        readNumber('cx'),
        readNumber('cy'),
        readNumber('rx'),
        readNumber('ry'),
      );
    default:
      throw new Error(`Unsupported icon element <${tag}>`);
  }
}

/** Joins the elements of `icon` into one SVG path, so that changing an icon creates no view. */
export function toPathData(icon: LucideIconData): string {
  return icon.node.map(toSubpath).join('');
}
