import escapeHtml from 'escape-html';
import { APPROVAL_PATH } from '../gateways/index.js';

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #0d1b1e; background: #f3f0ff; max-width: 24rem; margin: auto; padding: 1rem }
  main { background: #fff; border-radius: 16px; padding: 0.5rem 1.25rem 1.25rem; margin-top: 10vh }
  h1 { font-size: 1.5rem; line-height: 1.25 }
  button { font: inherit; font-weight: 600; width: 100%; height: 3rem; margin-top: 0.75rem; border: 2px solid #5b21b6; border-radius: 8px; color: #5b21b6; background: #fff }
  button:first-child { color: #fff; background: #5b21b6 }`;

const page = (heading, rest) => `<!doctype html>
<html lang="en">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Play Bank</title><style>${STYLE}</style>
<main><p>Play Bank stands in for your own payment app. No real money moves.</p><h1>${escapeHtml(heading)}</h1>${rest}</main>
</html>`;

const GO_BACK = '<p>You can close this page, and go back to City Cab.</p>';
const GONE = page('Nothing is waiting for you', GO_BACK);

const choices = (path) => `<form method="post" enctype="text/plain">
  <button formaction="${path}/approve">Approve</button><button formaction="${path}/decline">Decline</button></form>`;

/** A plugin: the page where the stand-in payment gateway asks its rider, in place of a UPI app or a provider's page. */
export async function approvalPage(app, { approvals }) {
  // The server itself reads only JSON, which a form cannot send.
  app.addContentTypeParser('text/plain', { parseAs: 'string' }, async (_, body) => body);

  function serve(method, path, pageFor) {
    function handler({ params }, reply) {
      const openUrl = APPROVAL_PATH + params.token;
      const approval = approvals.get(openUrl);
      return reply.type('text/html; charset=utf-8').send(approval ? pageFor(approval, openUrl) : GONE);
    }
    app.route({ method, url: `${APPROVAL_PATH}:token${path}`, schema: { hide: true }, handler });
  }

  const answering = (isApproved) => (approval) => {
    approval.decide(isApproved);
    return page(isApproved ? 'Approved' : 'Declined', GO_BACK);
  };
  serve('GET', '', ({ question }, openUrl) => page(question, choices(openUrl)));
  serve('POST', '/approve', answering(true));
  serve('POST', '/decline', answering(false));
}
