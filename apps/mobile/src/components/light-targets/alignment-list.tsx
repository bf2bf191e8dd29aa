import type { Alignment } from '@golden-hour/domain/astronomy';
import type { ReactElement, ReactNode } from 'react';
import type { PlanningLocation } from '../../store/planning-location';
import { VirtualList } from '../../ui/virtual-list';
import { AlignmentRow } from './alignment-row';

type AlignmentListProps = {
  header: ReactNode;
  location: PlanningLocation;
  alignments: Alignment[];
  planTitle: string;
  getDetailText: (alignment: Alignment) => string;
  getFacingAzimuthDeg: (alignment: Alignment) => number;
};

export function formatAlignmentOffset({ offsetDeg }: Alignment): string {
  return `${offsetDeg.toFixed(1)}° off`;
}

export function AlignmentList({
  header,
  location,
  alignments,
  planTitle,
  getDetailText,
  getFacingAzimuthDeg,
}: AlignmentListProps): ReactElement {
  return (
    <VirtualList
      header={header}
      items={alignments}
      getKey={({ closestAtMs }) => String(closestAtMs)}
      renderRow={(alignment) => (
        <AlignmentRow
          location={location}
          alignment={alignment}
          detailText={getDetailText(alignment)}
          planTitle={planTitle}
          facingAzimuthDeg={getFacingAzimuthDeg(alignment)}
        />
      )}
    />
  );
}
