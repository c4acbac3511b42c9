/** Returns hexColor (`#rrggbb`) with an alpha channel. opacity is in the range [0, 1]. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
