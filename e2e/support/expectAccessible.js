import assert from 'node:assert/strict';
import axe from 'axe-core';
import { waitFor } from '../../test-support/waitFor.js';

// Long enough for a sheet or a card to come to rest on a loaded machine.
const SETTLING_MS = 8000;

// Runs in the page.
async function axeFindings() {
  const { violations } = await window.axe.run(document, { resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, any }) => `${id}: ${any[0]?.message ?? ''} ${html.slice(0, 200)}`));
}

// Runs in the page. A map is left out: it is a picture that runs past its frame by design.
function layoutFindings() {
  const CONTROLS =
    'button, a[href], input, select, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], .leaflet-container');
  const nameOf = (element) =>
    (element.getAttribute('aria-label') || element.labels?.[0]?.textContent || element.textContent).trim();
  const findings = [];

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { offsetWidth: width, offsetHeight: height } = control;
    if (!nameOf(control)) findings.push(`no label: ${control.outerHTML.slice(0, 200)}`);
    if (width < 44 || height < 44) findings.push(`target of ${width}×${height}: ${nameOf(control)}`);
  }

  function isClipped(text) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const ink = range.getBoundingClientRect();
    // Glyphs may stand a little taller than their line.
    const slack = parseFloat(getComputedStyle(text.parentElement).fontSize) / 4;
    let scrolls = false;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const { overflowX, overflowY, textOverflow, webkitLineClamp } = getComputedStyle(box);
      const frame = box.getBoundingClientRect();
      const shortenedOnPurpose = textOverflow === 'ellipsis' || webkitLineClamp !== 'none';
      if (shortenedOnPurpose || overflowX === 'auto' || (overflowX === 'hidden' && frame.width <= 1)) return false;
      scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
      const clips = overflowX !== 'visible';
      if ((clips || box.matches(CONTROLS)) && (ink.left < frame.left - 1 || ink.right > frame.right + 1)) return true;
      if (clips && !scrolls && (ink.top < frame.top - slack || ink.bottom > frame.bottom + slack)) return true;
    }
    return false;
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    if (text.data.trim() && isShown(text.parentElement) && isClipped(text)) findings.push(`clipped: ${text.data}`);
  }
  return findings;
}

/** Fails on a serious axe-core finding, a control with no label or under 44 px, or text that is cut off. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const giveUpAt = Date.now() + SETTLING_MS;
  let findings;
  let looks = 0;
  await waitFor(async () => {
    findings = [...(await page.evaluate(axeFindings)), ...(await page.evaluate(layoutFindings))];
    return findings.length === 0 || (++looks > 1 && Date.now() > giveUpAt);
  }, 'the page to settle');
  if (findings.length > 0) assert.fail(findings.join('\n'));
}
