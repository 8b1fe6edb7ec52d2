import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBody } from '@/components/layout/ScreenBody';
import { StackScreen } from '@/components/layout/StackScreen';
import { PeriodStepper } from '@/components/PeriodStepper';
import { SegmentedControl } from '@/components/SegmentedControl';
import { CashReportView } from '@/features/reports/CashReportView';
import {
  formatCalendarDay,
  formatMonth,
  getCurrentMonth,
  getKuwaitDay,
  shiftDay,
  shiftMonth,
} from '@/utils/kuwaitTime';

const UNITS = ['day', 'month'] as const;

export function CashReportScreen(): ReactNode {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('day');
  // In units before the current one, so zero or negative.
  const [offset, setOffset] = useState(0);
  const period =
    unit === 'day' ? shiftDay(getKuwaitDay(), offset) : shiftMonth(getCurrentMonth(), offset);

  function selectUnit(nextUnit: typeof unit): void {
    setUnit(nextUnit);
    setOffset(0);
  }

  return (
    <StackScreen title={t('reports.cash')}>
      <ScreenBody isRefreshable>
        <SegmentedControl
          label={t('reports.period')}
          options={UNITS.map((value) => ({ value, label: t(`reports.units.${value}`) }))}
          value={unit}
          onChange={selectUnit}
        />
        <PeriodStepper
          label={unit === 'day' ? formatCalendarDay(period) : formatMonth(period)}
          isLatest={offset === 0}
          onStep={(step) => setOffset(offset + step)}
        />
        <CashReportView period={period} />
      </ScreenBody>
    </StackScreen>
  );
}
