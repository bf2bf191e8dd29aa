import {
  getAzimuthDifferenceDeg,
  normalizeAzimuthDeg,
  type Direction,
} from '@golden-hour/domain/geo';
import { useState } from 'react';

/** A ridge has one altitude per azimuth, so a new point replaces one that is this near. */
const MIN_POINT_SPACING_DEG = 0.1;

export type ProfileDraft = {
  points: Direction[];
  /** The saved points at the first change. They stay when the user selects another location. */
  initialPoints: Direction[];
  hasChanges: boolean;
  addPoint: (point: Direction, replacedPoint?: Direction) => void;
  deletePoint: (point: Direction) => void;
  undoChange: () => void;
  clearChanges: () => void;
};

/** Holds unsaved edits of `savedPoints`, with a history for undo. */
export function useProfileDraft(savedPoints: Direction[]): ProfileDraft {
  const [history, setHistory] = useState<Direction[][]>([]);
  const hasChanges = history.length > 1;
  const versions = hasChanges ? history : [savedPoints];
  const points = versions.at(-1) ?? savedPoints;

  return {
    points,
    initialPoints: versions[0] ?? savedPoints,
    hasChanges,
    addPoint({ azimuthDeg, altitudeDeg }, replacedPoint) {
      const nextPoints = points
        .filter(
          (point) =>
            point !== replacedPoint &&
            Math.abs(getAzimuthDifferenceDeg(point.azimuthDeg, azimuthDeg)) >=
              MIN_POINT_SPACING_DEG,
        )
        .concat({ azimuthDeg: normalizeAzimuthDeg(azimuthDeg), altitudeDeg })
        .sort((first, second) => first.azimuthDeg - second.azimuthDeg);
      setHistory([...versions, nextPoints]);
    },
    deletePoint: (deletedPoint) =>
      setHistory([...versions, points.filter((point) => point !== deletedPoint)]),
    undoChange: () => setHistory(history.slice(0, -1)),
    clearChanges: () => setHistory([]),
  };
}
