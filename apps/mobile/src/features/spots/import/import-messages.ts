import {
  MAX_FILE_SIZE_MB,
  MAX_POINT_COUNT,
  type OtherContent,
  type SkippedPoint,
  type SkipReason,
  type SpotFile,
  type SpotFileFailure,
} from '@golden-hour/domain/spot-files';
import { formatCount, formatInteger } from '@golden-hour/domain/units';
import type { ImportFailure, ImportSuccess } from './import-spot-file';

const FAILURE_MESSAGES: Record<SpotFileFailure, string> = {
  tooLarge: `This file is over the limit of ${MAX_FILE_SIZE_MB} MB, which also applies once it is unzipped. Export the points without tracks or photos.`,
  tooManyPoints: `This file is over the limit of ${formatInteger(MAX_POINT_COUNT)} points. Export it in several parts.`,
  unknownFormat: 'This is not a GPX, KML or KMZ file.',
  invalidEncoding: 'This file is not readable text. If it is GPX or KML, save it again as UTF-8.',
  truncated: 'This file ends too early. Download or export it again.',
  damagedArchive: 'This archive is damaged or incomplete. Download or export it again.',
};

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  notAPoint: 'A line, area or view, not a point',
  invalidCoordinates: 'Missing or unreadable coordinates',
  outOfRange: 'Coordinates out of range',
  decimalCommas: 'Coordinates with decimal commas',
};

const OTHER_CONTENT_NAMES: Record<OtherContent, string> = {
  tracks: 'tracks',
  routes: 'routes',
  networkLinks: 'links to maps online',
  overlays: 'images',
};

const MAX_LISTED_NAME_COUNT = 5;

export type SkipGroup = { label: string; count: number; namesText: string };

export function formatFailure(result: ImportFailure): string {
  return result.status === 'rejected'
    ? FAILURE_MESSAGES[result.failure]
    : `The file could not be opened. Save it to this phone, then choose it again.\n${result.cause}`;
}

/** "2 spots added, 1 skipped, 3 already saved" */
export function formatSummary({ file, addedSpots }: ImportSuccess): string {
  const duplicateCount = file.spots.length - addedSpots.length;
  const parts = [
    `${formatCount(addedSpots.length, 'spot')} added`,
    file.skippedCount > 0 && `${formatInteger(file.skippedCount)} skipped`,
    duplicateCount > 0 && `${formatInteger(duplicateCount)} already saved`,
  ];
  return parts.filter(Boolean).join(', ');
}

function formatEmptyFileCause({ skippedCount, otherContent }: SpotFile): string {
  if (skippedCount > 0) return 'Nothing in this file is a point with usable coordinates.';
  if (otherContent.size === 0) return 'This file has no points.';
  const names = [...otherContent].map((content) => OTHER_CONTENT_NAMES[content]);
  return `This file has only ${names.join(' and ')}. Export it again with its waypoints or placemarks.`;
}

export function formatExplanation({ file, addedSpots }: ImportSuccess): string {
  if (file.spots.length === 0) return formatEmptyFileCause(file);
  return addedSpots.length === 0
    ? 'You have every usable point of this file already.'
    : 'Saved spots and their light times work offline.';
}

function formatNames(points: SkippedPoint[]): string {
  const names = points.map(({ name }) => name).filter(Boolean);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return names.length > MAX_LISTED_NAME_COUNT ? `${listedNames} and others` : listedNames;
}

export function groupSkippedPoints(skippedPoints: SkippedPoint[]): SkipGroup[] {
  return Object.entries(SKIP_REASON_LABELS).flatMap(([reason, label]) => {
    const points = skippedPoints.filter((point) => point.reason === reason);
    return points.length > 0 ? { label, count: points.length, namesText: formatNames(points) } : [];
  });
}
