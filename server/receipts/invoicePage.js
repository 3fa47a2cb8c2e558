import escapeHtml from 'escape-html';
import { formatMoney } from '../../core/money.js';
import { stateName } from './gst.js';
import { customerRows, dateIn, fareRows, filled, itineraryRows, paymentRows, titleOf } from './receiptRows.js';

const STYLE = `
  body { font: 14px/1.45 system-ui, sans-serif; color: #0d1b1e; max-width: 42rem; margin: auto; padding: 1rem }
  article + article { break-before: page; margin-top: 3rem }
  h1 { font-size: 1.6rem; color: #235495; margin: 0 }
  h2 { font-size: 1rem; margin: 1.1rem 0 0.2rem }
  table { width: 100%; border-collapse: collapse; break-inside: avoid }
  th, td { padding: 0.2rem 0; border-top: 1px solid #e5e7eb; vertical-align: top; overflow-wrap: anywhere }
  th { width: 45%; font-weight: normal; text-align: left; color: #4b5563 }
  td { text-align: right; white-space: pre-line }
  @page { margin: 12mm }
  @media print { body { font-size: 11px } h2 { font-size: 1.1em; margin-top: 0.6rem } th, td { padding: 0.1rem 0 } }`;

const row = ([name, value]) => `<tr><th scope="row">${escapeHtml(name)}</th><td>${escapeHtml(value)}</td></tr>`;
const table = (rows) => `<table>${rows.map(row).join('')}</table>`;
const section = (title, rows) => `<h2>${title}</h2>${table(rows)}`;
const article = (title, ...parts) => `<article><h1>${title}</h1>\n${parts.join('\n')}</article>`;

const page = (title, articles) => `<!doctype html>
<html lang="en">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${STYLE}</style>
<main>${articles.join('\n')}</main>
</html>`;

const partyRows = ({ name, address, gstin }) =>
  filled([
    ['Name', name],
    ['Address', address],
    ['GSTIN', gstin],
  ]);

function taxRows({ serviceCode, placeOfSupply, gstPct, total, cgst, sgst, igst, supplier }) {
  const halves = [
    [`CGST at ${gstPct / 2}%`, formatMoney(cgst)],
    [`SGST at ${gstPct / 2}%`, formatMoney(sgst)],
  ];
  return [
    ['Service', `Passenger transport by taxi, SAC ${serviceCode}`],
    ['Place of supply', stateName(placeOfSupply)],
    ['Taxable value', formatMoney(total - cgst - sgst - igst)],
    ...(supplier.gstin.startsWith(placeOfSupply) ? halves : [[`IGST at ${gstPct}%`, formatMoney(igst)]]),
    ['Total, with tax', formatMoney(total)],
  ];
}

const tripSections = (papers) => [
  section('Trip', itineraryRows(papers)),
  section('Fare', fareRows(papers)),
  section('Payment', paymentRows(papers)),
];

function taxDocument(papers, document) {
  const { booking, invoices } = papers;
  const dateOf = ({ issuedAt }) => dateIn(booking.internal.timezone, issuedAt);
  const heading = filled([
    ['Number', document.number],
    ['Date', dateOf(document)],
    ['Against invoice', document.refundId && `${invoices[0].number} of ${dateOf(invoices[0])}`],
    ['Trip', booking.id],
  ]);
  return article(
    titleOf(document),
    table(heading),
    section('Supplier', partyRows(document.supplier)),
    section('Billed to', partyRows(document.buyer ?? { name: booking.rider?.name ?? 'The rider' })),
    section('Tax', taxRows(document)),
    ...(document.refundId ? [] : tripSections(papers)),
  );
}

/** A paid trip's invoice and credit notes, a sheet each; or a plain receipt, if it was paid with no GSTIN set. */
export function invoicePage(papers) {
  const [invoice] = papers.invoices;
  if (!invoice) return page('Receipt', [article('Receipt', table(customerRows(papers)), ...tripSections(papers))]);
  return page(
    `${titleOf(invoice)} ${invoice.number}`,
    papers.invoices.map((document) => taxDocument(papers, document)),
  );
}

export const invoiceAttachments = (papers) =>
  papers.invoices.map((document) => ({
    filename: `${document.number}.html`,
    content: page(`${titleOf(document)} ${document.number}`, [taxDocument(papers, document)]),
    contentType: 'text/html; charset=utf-8',
  }));
