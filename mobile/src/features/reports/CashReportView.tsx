import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/Amount';
import { Avatar } from '@/components/Avatar';
import { EmptyView } from '@/components/EmptyView';
import { GradientCard } from '@/components/GradientCard';
import { LabeledValue } from '@/components/LabeledValue';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { RowGroup } from '@/components/RowGroup';
import { useCashReport } from '@/features/wallet/walletQueries';

/** `period` is a day or a month. */
export function CashReportView({ period }: { period: string }): ReactNode {
  const { t } = useTranslation();
  const query = useCashReport(period);
  const report = query.data;
  if (!report) return <QueryFallback query={query} />;
  if (report.order_count === 0) {
    return (
      <EmptyView
        icon="cash"
        title={t('reports.noCashTitle')}
        message={t('reports.noCashMessage')}
      />
    );
  }
  return (
    <>
      <GradientCard className="p-5">
        <LabeledValue label={t('reports.collected')} color="on-primary">
          <Amount kwd={report.cod_kwd} variant="display" color="on-primary" />
        </LabeledValue>
      </GradientCard>
      <RowGroup title={t('reports.byCompany')}>
        {report.companies.map(({ company_name, order_count, cod_kwd }) => (
          <ListRow
            key={company_name}
            leading={<Avatar name={company_name} />}
            title={company_name}
            subtitle={t('reports.orderCount', { count: order_count })}
            trailing={<Amount kwd={cod_kwd} />}
          />
        ))}
      </RowGroup>
    </>
  );
}
