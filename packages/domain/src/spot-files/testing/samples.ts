import { parseSpotFile } from '..';

export const parseText = (text, options) => parseSpotFile(Buffer.from(text), options);

export const buildGpx = (content = '', attributes = 'lat="46.02" lon="7.75"') =>
  `<gpx><wpt ${attributes}>${content}</wpt></gpx>`;

export const buildKml = (content) => `<kml><Placemark>${content}</Placemark></kml>`;

export const buildPoint = (coordinates, altitudeMode = 'clampToGround') =>
  `<Point><altitudeMode>${altitudeMode}</altitudeMode><coordinates>${coordinates}</coordinates></Point>`;
