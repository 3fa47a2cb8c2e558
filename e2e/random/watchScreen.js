/**
 * Runs in the page, before the app. It gives the test `readScreen()`, and calls `reportTap` for each control that is
 * clicked, with what the screen then said and for how long the terms of a booking had stood.
 */
export function watchScreen({ doubleTapMs, spotRadius }) {
  const CONTROLS = 'button, [role=button], [role=radio], [role=checkbox], [role=switch]';
  const COMMITS = /^(Confirm|Book for me) · /;

  function nameOf(control) {
    const reason = document.getElementById(control.getAttribute('aria-describedby'))?.innerText ?? '';
    return (control.getAttribute('aria-label') ?? control.innerText.replace(reason, '')).replace(/\s+/g, ' ').trim();
  }
  const isEnabled = (control) => control.getAttribute('aria-disabled') !== 'true';
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility({ visibilityProperty: true }));
  const named = (pattern) => shown(CONTROLS).find((control) => pattern.test(nameOf(control)));
  const text = () => document.body.innerText.replaceAll('\u00a0', ' ');
  const plate = () => /MH \d\d ZZ \d{4}/.exec(text())?.[0].replaceAll(' ', '') ?? null;

  // The lower edge as well as the middle, since a bar or the screen's end may cover half of a card.
  function spotsOn(control) {
    const { left, top, width, height } = control.getBoundingClientRect();
    return [0.5, 0.15, 0.85]
      .map((share) => ({ x: left + width / 2, y: top + height * share }))
      .filter(({ x, y }) => control.contains(document.elementFromPoint(x, y)));
  }

  function choices() {
    const [code] = shown('input[aria-label="Promo code"]');
    if (!code) return null;
    return {
      code: code.value,
      isBusiness: named(/^Book for business/).getAttribute('aria-checked') === 'true',
      payment: /^Payment mode: ([^.]+)/.exec(nameOf(named(/^Payment mode: /) ?? code))?.[1] ?? null,
      forPassenger: Boolean(named(/^For /)),
    };
  }

  const readScreen = () => ({
    taps: Number(sessionStorage.taps ?? 0),
    text: text(),
    plate: plate(),
    choices: choices(),
    longestWait: Number(shown('input[aria-label^="Longest wait"]')[0]?.value),
    isLoading: shown('[role=progressbar]').length > 0,
    controls: shown(CONTROLS).map((control) => ({
      name: control.dataset.testid === 'offer' ? `Offer: ${nameOf(control)}` : nameOf(control),
      enabled: isEnabled(control),
      checked: control.getAttribute('aria-checked') === 'true',
      explained: control.hasAttribute('aria-describedby'),
      spots: spotsOn(control),
    })),
  });
  window.readScreen = readScreen;

  let terms = { said: null, since: 0 };
  new MutationObserver(() => {
    const button = shown('button').find((control) => COMMITS.test(nameOf(control)));
    const said = button && `${nameOf(button)} ${plate()}`;
    if (said !== terms.said) terms = { said, since: performance.now() };
  }).observe(document, { subtree: true, childList: true, characterData: true, attributeFilter: ['aria-hidden'] });

  let downAt = 0;
  let last = { at: -Infinity };
  addEventListener('pointerdown', ({ timeStamp }) => (downAt = timeStamp), true);
  addEventListener(
    'click',
    ({ target, clientX: x, clientY: y, timeStamp }) => {
      const control = target.closest(CONTROLS);
      if (!control || !isEnabled(control)) return;
      const isStray = downAt - last.at < doubleTapMs && Math.hypot(x - last.x, y - last.y) < spotRadius;
      if (!isStray) last = { at: timeStamp, x, y };
      sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1;
      window.reportTap({ name: nameOf(control), isStray, readForMs: downAt - terms.since, screen: readScreen() });
    },
    true,
  );
}

/** Runs in the page, before the app. `skipTime(ms)` moves the phone's clock, and a reload does not move it back. */
export function makeClockMovable() {
  const { now } = Date;
  let skipped = Number(sessionStorage.skipped ?? 0);
  Date.now = () => now() + skipped;
  window.skipTime = (ms) => (sessionStorage.skipped = skipped += ms);
}
