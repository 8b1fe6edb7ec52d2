import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/utils/mergeClasses';
import { SectionTitle } from './SectionTitle';

type SegmentProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a card. A virtualized list renders these directly. */
export function RowSegment({ isFirst, isLast, children }: SegmentProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'border-x border-border bg-surface px-4',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <View className="h-px bg-border" />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} />}
      <View>
        {rows.map((row, index) => (
          <RowSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
            {row}
          </RowSegment>
        ))}
      </View>
    </View>
  );
}
