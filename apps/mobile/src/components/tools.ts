import type { Href } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Footprints from 'lucide-react-native/icons/footprints';
import Image from 'lucide-react-native/icons/image';
import Mountain from 'lucide-react-native/icons/mountain';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import type { Glyph } from '../ui/icon';

export type Tool = { title: string; description: string; glyph: Glyph; href: Href };

/** The entries of the Tools tab, which are also the shortcuts at the end of Today. */
export const TOOLS: Tool[] = [
  {
    title: 'Light Match',
    description: 'When the light of a favourite photo returns',
    glyph: Image,
    href: '/tools/light-match',
  },
  {
    title: 'Sun Placement',
    description: 'When the sun or moon is where you want it',
    glyph: Crosshair,
    href: '/tools/placement',
  },
  {
    title: 'Where to Stand',
    description: 'Put the moon or sun behind a subject',
    glyph: Footprints,
    href: '/tools/viewpoint',
  },
  {
    title: 'Portrait Coach',
    description: 'Measure the light on a face, step by step',
    glyph: ScanFace,
    href: '/portrait-coach',
  },
  {
    title: 'Horizon Scan',
    description: 'Correct the times for ridges and rooftops',
    glyph: Mountain,
    href: '/horizon-scan',
  },
  {
    title: 'Filter Bench',
    description: 'Long exposures with ND filters',
    glyph: Timer,
    href: '/nd-calculator',
  },
  {
    title: 'Reminders',
    description: 'Alerts that follow the light through the year',
    glyph: Bell,
    href: '/reminders',
  },
  {
    title: 'Settings',
    description: 'Your plan, units, theme and privacy',
    glyph: Settings,
    href: '/settings',
  },
];
