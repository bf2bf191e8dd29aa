export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingName = keyof typeof spacing;

export const radius = { card: 20, control: 14, pill: 999 };

export const fontSize = { caption: 12, body: 15, heading: 17, title: 22, display: 44 };

export const MIN_TARGET_SIZE = 44;
export const ICON_SIZE = 20;
