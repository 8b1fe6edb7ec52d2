export const reports = {
  export: 'Export',
  exportTitle: 'Export {{month}}',
  exportHint: 'A CSV file that opens in Excel.',
  exports: {
    orders: 'Orders',
    statement: 'Wallet statement',
  },
  cash: 'Cash report',
  period: 'Period',
  units: {
    day: 'Day',
    month: 'Month',
  },
  collected: 'Cash collected from customers',
  byCompany: 'Who collected it',
  orderCount_one: '{{count}} order',
  orderCount_other: '{{count}} orders',
  noCashTitle: 'No cash collected',
  noCashMessage: 'Delivered orders with cash on delivery appear here, by delivery company.',
};
