export const business = {
  title: 'Business',
  setupTitle: 'Set up your business',
  setupSubtitle: 'Drivers and your customers will see this name.',
  finishSetup: 'Continue',
  name: 'Business name',
  phone: 'Business phone',
  type: 'Business type',
  types: {
    store: 'Store',
    restaurant: 'Restaurant',
    pharmacy: 'Pharmacy',
    retail: 'Retail',
    other: 'Other',
  },
  roles: {
    owner: 'Owner',
    staff: 'Staff',
  },
  edit: 'Business details',
  editSummary: 'Name, phone and type',
  saved: 'Business details saved',
};
