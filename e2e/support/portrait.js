const PORTRAIT = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8" width="96" height="96">
  <path d="M0 0h8v8H0z" fill="#cfe0f7"/><circle cx="4" cy="3.2" r="1.6" fill="#a56b46"/><circle cx="4" cy="8.4" r="3.2" fill="#235495"/>
</svg>`;

/** A `before` step that answers for the sample drivers' photos, as the operator's own site would. */
export const servePortraits = (page) =>
  page.route('**/photos/*', (route) => route.fulfill({ contentType: 'image/svg+xml', body: PORTRAIT }));
