type Hex =
  '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | 'A' | 'B' | 'C' | 'D' | 'E' | 'F';
/** A colour with no green and no blue. */
type Red = `#${Hex}${Hex}0000`;

export interface Colours<Colour extends string = string> {
  readonly ground: Colour;
  /** Cards, fields and dialogs. */
  readonly surface: Colour;
  readonly pressed: Colour;
  /** Dividers, and the spent part of the ring. */
  readonly line: Colour;
  /** The edge of a control. */
  readonly outline: Colour;
  readonly text: Colour;
  readonly muted: Colour;
  readonly disabled: Colour;
  readonly accent: Colour;
  /** The main button, the same while pressed, and what is written on it. */
  readonly accentFill: Colour;
  readonly accentFillPressed: Colour;
  readonly onAccentFill: Colour;
  readonly danger: Colour;
}

export type ColourName = keyof Colours;

export interface Theme {
  readonly safelight: boolean;
  readonly colours: Colours;
}

const standard: Colours = {
  ground: '#100E0C',
  surface: '#1E1B17',
  pressed: '#37312A',
  line: '#332E28',
  outline: '#766C5F',
  text: '#F5EDE0',
  muted: '#B3A897',
  disabled: '#6B6358',
  accent: '#FFB23E',
  accentFill: '#FFB23E',
  accentFillPressed: '#D18E26',
  onAccentFill: '#1A1204',
  danger: '#FF8F7A',
};

/** Nothing is filled. Text needs #EB0000 to be legible on black, so size ranks it, not shade. */
const safelight: Colours<Red> = {
  ground: '#000000',
  surface: '#000000',
  pressed: '#300000',
  line: '#480000',
  outline: '#9C0000',
  text: '#EB0000',
  muted: '#EB0000',
  disabled: '#700000',
  accent: '#EB0000',
  accentFill: '#000000',
  accentFillPressed: '#300000',
  onAccentFill: '#EB0000',
  danger: '#EB0000',
};

export const standardTheme: Theme = { safelight: false, colours: standard };
export const safelightTheme: Theme = { safelight: true, colours: safelight };
