import type { Rgb } from '../../lib/schema/photo';

/** The scanner's colours stand for light itself, and so belong to no palette. */
export const channelColours: Readonly<Record<keyof Rgb, string>> = {
  r: '#FF5A4E',
  g: '#4ECB71',
  b: '#5C9DFF',
};

export const WHITE_LIGHT: Rgb = { r: 255, g: 255, b: 255 };

export const lightColour = ({ r, g, b }: Rgb): string => `rgb(${r}, ${g}, ${b})`;
