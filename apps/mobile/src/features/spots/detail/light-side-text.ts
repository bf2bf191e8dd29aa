import type { LightSide } from '@golden-hour/domain/spots';

const SIDE_LIGHT_EFFECT = 'Side light brings out shape and texture.';

export const LIGHT_SIDE_TEXT: Record<LightSide, { title: string; effect: string }> = {
  front: {
    title: 'Light in front of you',
    effect: 'Expect a bright sky, silhouettes and rim light.',
  },
  left: { title: 'Light to the side, on your left', effect: SIDE_LIGHT_EFFECT },
  right: { title: 'Light to the side, on your right', effect: SIDE_LIGHT_EFFECT },
  behind: { title: 'Light behind you', effect: 'The scene is lit evenly, with few shadows.' },
};
