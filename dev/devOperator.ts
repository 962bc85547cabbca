/** A fictional operator for the privacy page. */
export const DEV_OPERATOR = {
  name: 'Example Press GmbH',
  postalAddress: 'Musterstraße 1, 60311 Frankfurt am Main',
  email: 'privacy@inkfold.example',
};

export const DEV_REPORTS_EMAIL = 'reports@inkfold.example';
