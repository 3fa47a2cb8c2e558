/** Rupees with Indian digit grouping (₹1,23,456.50). Written out because Hermes' Intl is not trusted with it. */
export function formatMoney(paise) {
  const size = Math.abs(paise);
  const rupees = String(Math.floor(size / 100)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const fraction = size % 100 === 0 ? '' : `.${String(size % 100).padStart(2, '0')}`;
  return `${paise < 0 ? '−' : ''}₹${rupees}${fraction}`;
}

/** Paise for a plain decimal such as "19.99", or null. Never goes through a float. */
export function parseRupees(text) {
  const match = /^(\d{1,10})(?:\.(\d{0,2})0*)?$/.exec(text);
  return match && Number(match[1]) * 100 + Number((match[2] ?? '').padEnd(2, '0'));
}
