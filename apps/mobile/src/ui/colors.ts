import type { LightPhase } from '@golden-hour/domain/astronomy';

export type ThemeName = 'dark' | 'light' | 'red';

/** The colours with a contrast of at least 4.5 on `background` and on `surface`. */
export type TextColorName =
  'text' | 'secondaryText' | 'accentText' | 'go' | 'maybe' | 'skip' | 'milkyWay';

export type HeroTone = 'golden' | 'blue' | 'day' | 'night';

export type Colors = Record<TextColorName, string> & {
  background: string;
  surface: string;
  border: string;
  /** Dims the content behind a dialog, or the camera image behind a control. */
  scrim: string;
  accent: string;
  onAccent: string;
  sun: string;
  sunset: string;
  moon: string;
  moonDisc: { lit: string; unlit: string };
  phases: Record<LightPhase, string>;
  heroes: Record<HeroTone, { gradient: [string, string, ...string[]]; text: string }>;
};

const dark: Colors = {
  background: '#0B0E1A',
  surface: '#161B2E',
  border: '#2A3150',
  scrim: '#05070DB3',
  text: '#F4F1EA',
  secondaryText: '#A9B1CC',
  accentText: '#F5A83C',
  accent: '#F5A83C',
  onAccent: '#1F1404',
  go: '#5FD39A',
  maybe: '#F2CC5B',
  skip: '#F08A7A',
  milkyWay: '#B79CFF',
  sun: '#F5A83C',
  sunset: '#F0704A',
  moon: '#A9B1CC',
  moonDisc: { lit: '#F1ECDD', unlit: '#2A3150' },
  phases: {
    day: '#8FC1E8',
    golden: '#F5A83C',
    blue: '#3D6FE0',
    nautical: '#27397A',
    astronomical: '#1A2350',
    night: '#0F142E',
  },
  heroes: {
    golden: { gradient: ['#FFC864', '#F5923A', '#EA6A4B'], text: '#1F1404' },
    blue: { gradient: ['#3463D2', '#27397A'], text: '#FFFFFF' },
    day: { gradient: ['#C9E4F8', '#7DB4E0'], text: '#0B1A2E' },
    night: { gradient: ['#4B3A9B', '#1F2560'], text: '#F4F1EA' },
  },
};

const light: Colors = {
  ...dark,
  background: '#F3F1EC',
  surface: '#FFFFFF',
  border: '#DEDCD8',
  text: '#151A2D',
  secondaryText: '#535B76',
  accentText: '#945400',
  go: '#0F7040',
  maybe: '#7D5F00',
  skip: '#B5321F',
  milkyWay: '#6440C9',
  sun: '#D67F06',
  sunset: '#DE5730',
  moon: '#6B7390',
};

/** Red light leaves the eye's adaptation to darkness intact. */
const red: Colors = {
  background: '#000000',
  surface: '#160000',
  border: '#3A0505',
  scrim: '#000000B3',
  text: '#FF5242',
  secondaryText: '#F02E22',
  accentText: '#FF5242',
  accent: '#F02E22',
  onAccent: '#000000',
  go: '#FF5242',
  maybe: '#FA3C2E',
  skip: '#F02E22',
  milkyWay: '#FF5242',
  sun: '#FF5242',
  sunset: '#C81E14',
  moon: '#B81A12',
  moonDisc: { lit: '#C81E14', unlit: '#3A0505' },
  phases: {
    day: '#C81E14',
    golden: '#FF5242',
    blue: '#8A120C',
    nautical: '#5E0A07',
    astronomical: '#3A0505',
    night: '#0A0000',
  },
  heroes: {
    golden: { gradient: ['#3A0505', '#1E0000'], text: '#FF5242' },
    blue: { gradient: ['#3A0505', '#1E0000'], text: '#FF5242' },
    day: { gradient: ['#3A0505', '#1E0000'], text: '#FF5242' },
    night: { gradient: ['#3A0505', '#1E0000'], text: '#FF5242' },
  },
};

export const THEME_COLORS: Record<ThemeName, Colors> = { dark, light, red };
