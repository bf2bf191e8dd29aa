const COAST_GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample" xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="38.7905" lon="-9.4925"><ele>12</ele><name>Praia da Ursa</name></wpt>
  <wpt lat="north" lon="-9.4731"><name>Guincho dunes</name></wpt>
  <wpt lat="38.7686" lon="-9.4606"><ele>448</ele><name>Peninha chapel</name></wpt>
</gpx>`;

const TRACK_GPX = '<gpx><trk><trkseg><trkpt lat="38.78" lon="-9.49"/></trkseg></trk></gpx>';

function buildGridGpx(pointCount: number): string {
  const waypoints = Array.from({ length: pointCount }, (_, index) => {
    const lat = 38.7 + Math.floor(index / 100) / 100;
    const lon = -9.49 + (index % 100) / 100;
    return `<wpt lat="${lat}" lon="${lon}"><name>Viewpoint ${index + 1}</name></wpt>`;
  });
  return `<gpx>${waypoints.join('\n')}</gpx>`;
}

/** Maps a file name to a function that returns its text. */
export const SAMPLE_SPOT_FILES: Record<string, () => string> = {
  'one-malformed.gpx': () => COAST_GPX,
  'truncated.gpx': () => COAST_GPX.slice(0, -40),
  'track-only.gpx': () => TRACK_GPX,
  '10000-points.gpx': () => buildGridGpx(10_000),
};
