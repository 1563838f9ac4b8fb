// Small pieces of SVG markup.
type Attributes = Record<string, string | number | undefined | null>;

export function element(name: string, attributes: Attributes, content = ''): string {
  const written = Object.entries(attributes).flatMap(([key, value]) => (value == null ? [] : ` ${key}="${value}"`));
  return `<${name}${written.join('')}>${content}</${name}>`;
}

/** React Native sends a colour as one number, with its alpha first. */
export function cssColor(color: number | string | undefined | null, fallback = 'none'): string {
  if (typeof color !== 'number') return color ?? fallback;
  return `rgba(${(color >>> 16) & 255},${(color >>> 8) & 255},${color & 255},${(color >>> 24) / 255})`;
}
