/** For the rules that a StyleSheet cannot express. */
export const addCss = (textContent) =>
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
