import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCalendarDay, getKuwaitDay } from '@/utils/kuwaitTime';
import { RowSegment } from './RowGroup';
import { SectionTitle } from './SectionTitle';

type Props = { at: string; previous?: { at: string }; next?: { at: string }; children: ReactNode };

/** A row of a chronological list. Each day's rows form one card under the day's name. */
export function DayGroupedRow({ at, previous, next, children }: Props): ReactNode {
  const day = getKuwaitDay(at);
  const isFirst = !previous || getKuwaitDay(previous.at) !== day;
  const isLast = !next || getKuwaitDay(next.at) !== day;
  return (
    <View>
      {isFirst && (
        <View className="pb-2 pt-3">
          <SectionTitle title={formatCalendarDay(day)} />
        </View>
      )}
      <RowSegment isFirst={isFirst} isLast={isLast}>
        {children}
      </RowSegment>
    </View>
  );
}
