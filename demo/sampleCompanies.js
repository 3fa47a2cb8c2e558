/** The made-up company that the demo's gateway lists for every rider. */
export const SAMPLE_EMPLOYER_GSTIN = '27AAACZ9999Z1ZC';

const SAMPLE_SUPPLIER = {
  name: 'City Cab demo (not a real invoice)',
  address: '1 Sample Road, Mumbai',
  gstin: '27AAAAA0000A1Z2',
};

/** So that the demo has tax invoices to show, unless the operator's file has a GSTIN of its own. */
export const withSampleSupplier = (company) => (company.gstin ? company : { ...company, ...SAMPLE_SUPPLIER });
