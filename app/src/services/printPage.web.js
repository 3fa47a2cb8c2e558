let frame;

/** Prints from a frame, since a new tab could not carry the rider's token, and would be blocked as a pop-up. */
export async function printPage(html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1, ariaHidden: 'true' });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  frame.contentWindow.print();
}
