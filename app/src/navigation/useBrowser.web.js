import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

const entryDepth = () => history.state?.depth ?? 0;

/**
 * Keeps one history entry for each screen on the stack, so that the browser's Back is a phone's Back. React
 * Navigation's linking would also let Forward bring back a finished booking's screens.
 */
function mirrorInHistory(navigation) {
  const stackDepth = () => navigation.getRootState()?.index ?? 0;
  let rewinding = false;

  function align() {
    if (rewinding) return;
    const depth = stackDepth();
    while (entryDepth() < depth) history.pushState({ depth: entryDepth() + 1 }, '');
    rewinding = entryDepth() > depth;
    if (rewinding) history.go(depth - entryDepth());
  }

  function onPopState() {
    if (!rewinding && entryDepth() < stackDepth()) navigation.goBack();
    rewinding = false;
    align();
  }

  history.replaceState({ depth: 0 }, '');
  window.addEventListener('popstate', onPopState);
  const stopListening = navigation.addListener('state', align);
  return () => {
    window.removeEventListener('popstate', onPopState);
    stopListening();
  };
}

/** Keeps the browser's history and the page's language in step with the app. */
export function useBrowser(navigation) {
  const { language } = useTranslation().i18n;
  useEffect(() => mirrorInHistory(navigation), [navigation]);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
