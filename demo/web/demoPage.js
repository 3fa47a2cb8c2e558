import escapeHtml from 'escape-html';
import { formatPlate } from '../../core/plate.js';
import { SAMPLE_EMPLOYER_GSTIN } from '../sampleCompanies.js';

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #0d1b1e; background: #f9fafb; max-width: 44rem; margin: auto; padding: 1rem }
  article { background: #fff; border: 1px solid #e5e7eb; border-radius: 16px; padding: 0 1rem 1rem; margin: 1rem 0 }
  figure { display: inline-block; margin: 0 1rem 0 0; text-align: center }
  pre { white-space: pre-wrap; overflow-wrap: anywhere }
  a { color: #235495 }`;

const code = (caption, text) => `<figure>
  <img src="/demo/qr?text=${encodeURIComponent(text)}" alt="${caption} QR code" width="240" height="240">
  <figcaption>${caption}</figcaption></figure>`;

const cabCard = ({ plate, tagQr, paymentQr, taggable }) => `<article><h3>${formatPlate(plate)}</h3>
  ${taggable ? code('Tag sticker', tagQr) : ''}${code('Bharat QR', paymentQr)}</article>`;

const mailCard = ({ to, subject, text }) => `<article><h3>${escapeHtml(subject)}</h3>
  <p>To ${escapeHtml(to.join(', '))}</p><pre>${escapeHtml(text)}</pre></article>`;

export const demoPage = ({ cabs, mails }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>City Cab demo</title><style>${STYLE}</style>
<main>
<h1>City Cab demo</h1>
<p>The drivers are simulated and the money is play money. <a href="/">Open the app</a></p>
<h2>Cabs</h2>
<p>In the app, open Tag ride, then scan a cab's sticker or type its number. Pay at the end with its Bharat QR.</p>
${cabs.map(cabCard).join('\n') || '<p>No cab is waiting. Reload in a moment.</p>'}
<h2>Business trips</h2>
<p>Put the GSTIN ${SAMPLE_EMPLOYER_GSTIN} in Business profile, and that company pays. With any other, you pay and it is invoiced.</p>
<h2 id="outbox">Mail outbox</h2>
<p>Receipts stop here, and are never delivered. Reload to see new ones.</p>
${mails.toReversed().map(mailCard).join('\n') || '<p>Nothing yet. Add an e-mail address, then finish and pay for a trip.</p>'}
</main>
</html>`;
