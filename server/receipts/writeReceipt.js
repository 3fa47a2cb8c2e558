import { customerRows, dateIn, fareRows, itineraryRows, paymentRows, titleOf } from './receiptRows.js';

// So that a line break in a rider's text cannot pass for a line of the receipt.
const indented = (text) => text.replace(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/g, '\n    ');

const invoiceRows = ({ invoices }) => invoices.map((document) => [titleOf(document), document.number]);

/** A trip's papers as a mail in plain text. No rider's text goes into a header. Until it is paid, it is only a bill. */
export function writeReceipt(papers) {
  const { booking } = papers;
  const sections = [customerRows, itineraryRows, fareRows, paymentRows, invoiceRows]
    .map((rowsOf) =>
      rowsOf(papers)
        .map(([name, value]) => `${name}: ${indented(value)}`)
        .join('\n'),
    )
    .filter(Boolean);
  const kind = booking.paymentStatus === 'paid' ? 'receipt' : 'bill';
  return {
    subject: `Your City Cab ${kind} for ${dateIn(booking.internal.timezone, booking.endedAt)}`,
    text: ['Thank you for riding with City Cab.', ...sections].join('\n\n'),
  };
}
