import type { LightPhase } from '@golden-hour/domain/astronomy';
import type { HeroTone } from '../../ui/colors';

type PhaseAdvice = { tone: HeroTone; summary: string; uses: { subject: string; tip: string }[] };

export const PHASE_ADVICE: Record<LightPhase, PhaseAdvice> = {
  golden: {
    tone: 'golden',
    summary: 'Low, warm light with long, soft shadows',
    uses: [
      {
        subject: 'Portraits',
        tip: 'Put the sun behind them for a rim of light, or to one side for shape.',
      },
      {
        subject: 'Landscapes',
        tip: 'Shoot across the light: side light shows the texture of rock, sand and fields.',
      },
      {
        subject: 'Skies and silhouettes',
        tip: 'Clouds are most colourful while the sun is just below the horizon.',
      },
    ],
  },
  blue: {
    tone: 'blue',
    summary: 'A deep blue sky, as bright as the street lights',
    uses: [
      {
        subject: 'Cities and buildings',
        tip: 'Windows and sky fit in one exposure. It is brief, so set up the tripod early.',
      },
      {
        subject: 'Water and light trails',
        tip: 'Exposures of several seconds need no filter. Start at ISO 100, f/8, 4 s.',
      },
    ],
  },
  day: {
    tone: 'day',
    summary: 'Bright, neutral light that hardens as the sun climbs',
    uses: [
      {
        subject: 'Street and architecture',
        tip: 'Use hard shadows as shapes. They suit black and white.',
      },
      {
        subject: 'Action and clear water',
        tip: 'There is light for 1/2000 s, and a polariser cuts the glare.',
      },
      {
        subject: 'Portraits in shade',
        tip: 'Stand them just inside open shade, facing the light.',
      },
    ],
  },
  nautical: {
    tone: 'blue',
    summary: 'The brightest stars, and a band of colour on the horizon',
    uses: [
      {
        subject: 'Crescent moon and planets',
        tip: 'They stand out while the skyline still shows against the glow.',
      },
      {
        subject: 'Foregrounds for star photos',
        tip: 'The land still has detail at a low ISO. Leave the tripod in place for the sky.',
      },
    ],
  },
  astronomical: {
    tone: 'night',
    summary: 'Dark to the eye, still faintly blue to the camera',
    uses: [
      { subject: 'Constellations', tip: 'Face away from the sun for the darkest sky.' },
      {
        subject: 'Setting up for the Milky Way',
        tip: 'Focus by hand on a bright star, and settle the composition.',
      },
    ],
  },
  night: {
    tone: 'night',
    summary: 'No sunlight is left in the sky',
    uses: [
      {
        subject: 'Milky Way and star trails',
        tip: 'With the moon down, start at ISO 3200, f/2.8, 15 s on a wide lens.',
      },
      {
        subject: 'Moonlit landscapes',
        tip: 'A bright moon lights the land like a dim sun. Keep it to one side.',
      },
    ],
  },
};
