import type { ReactElement } from 'react';
import { useServices } from '../../services/services';
import { ListRow } from '../../ui/list-row';
import { ListSection } from '../../ui/list-section';

const SENT_DATA = [
  {
    title: 'Coordinates and search words',
    subtitle:
      'To our server and on to its weather, terrain and search providers, with nothing that identifies you.',
  },
  { title: 'The part of the map that you view', subtitle: 'To the map provider.' },
  {
    title: 'A random install number',
    subtitle:
      'To our server, to count trials, views of the plans and purchases. Never together with a location.',
  },
  {
    title: 'Usage figures of the face detector',
    subtitle: 'Google’s ML Kit may report them. They contain no pictures.',
  },
];

const CREDITS = [
  {
    title: 'Weather',
    subtitle: 'MET Norway, CC BY 4.0, interpolated to hours',
    url: 'https://api.met.no/doc/License',
  },
  {
    title: 'Map and search',
    subtitle: '© OpenStreetMap contributors, OpenFreeMap, © OpenMapTiles, Photon',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    title: 'Terrain',
    subtitle: 'Mapzen Terrain Tiles, from USGS, NOAA, Copernicus and others',
    url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
  },
  {
    title: 'Sun, moon and eclipses',
    subtitle: 'Astronomy Engine',
    url: 'https://github.com/cosinekitty/astronomy',
  },
  {
    title: 'True north',
    subtitle: 'World Magnetic Model 2025',
    url: 'https://www.ncei.noaa.gov/products/world-magnetic-model',
  },
];

export function AboutSections(): ReactElement {
  const { externalLinks } = useServices();
  return (
    <>
      <ListSection
        title="What leaves this phone"
        footer="Photos, camera pictures and what you save stay on this phone unless you share them."
      >
        {SENT_DATA.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListSection>
      <ListSection title="Data credits">
        {CREDITS.map(({ url, ...row }) => (
          <ListRow key={url} {...row} onPress={() => externalLinks.openUrl(url)} />
        ))}
      </ListSection>
    </>
  );
}
