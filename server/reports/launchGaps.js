import { gstinChecksOut } from '../../core/gstin.js';

const COMPANY_NEEDS = {
  name: 'riders and receipts cannot say who runs the service',
  address: 'a tax invoice needs it',
  gstin: 'no tax invoices are issued',
  helpline: 'Help has no number to call',
  sosPhone: 'no control room is texted when a rider sends an SOS',
  grievanceOfficer: 'Help names nobody to complain to',
  privacyUrl: 'neither app store takes an app without a privacy policy',
  termsUrl: 'Sign-in links no terms',
};

const namesOf = (cities) => cities.map(({ name }) => name).join(', ');

function* gapsInSettings({ dispatchKey, smsUrl, publicUrl, trustProxy, paymentUrl, smtpUrl, operatorFile }) {
  if (!dispatchKey) yield 'DISPATCH_KEY is not set: citycab serve will not start.';
  if (!smsUrl) yield 'SMS_URL is not set: citycab serve will not start.';
  if (!publicUrl) yield 'PUBLIC_URL is not set: links that leave the app have no public address.';
  else if (!publicUrl.startsWith('https:'))
    yield 'PUBLIC_URL is not https: browsers withhold the location and the camera.';
  else if (!trustProxy) yield 'TRUST_PROXY is not set: behind your https proxy, all riders count as one address.';
  if (!paymentUrl) yield 'PAYMENT_URL is not set: riders can pay only in cash.';
  if (!smtpUrl) yield 'SMTP_URL is not set: no receipts are mailed.';
  if (!operatorFile)
    yield 'OPERATOR_FILE is not set: cities and prices are the samples. Start yours with citycab init-operator.';
}

function* gapsInFile({ company, cities }) {
  for (const [field, loss] of Object.entries(COMPANY_NEEDS)) {
    if (!company[field]) yield `company.${field} is missing: ${loss}.`;
  }
  if (company.gstin && !gstinChecksOut(company.gstin))
    yield 'company.gstin fails its check character: look for a typo.';
  const active = cities.filter((city) => city.active);
  if (active.length === 0) yield 'No city is active: nobody can book.';
  const stateless = active.filter((city) => company.gstin && !city.gstStateCode);
  if (stateless.length > 0)
    yield `gstStateCode is missing for ${namesOf(stateless)}: invoices name your own state as the place of supply.`;
}

/** What a launch still lacks, each as a sentence that says what follows from it. */
export function* launchGaps({ settings, operator, citiesWithoutMap }) {
  yield* gapsInSettings(settings);
  yield* gapsInFile(operator);
  if (citiesWithoutMap.length > 0) {
    yield `No map covers ${namesOf(citiesWithoutMap)}: few addresses are found, and distances are estimated. See citycab import-map.`;
  }
}
