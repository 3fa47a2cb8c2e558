// It is drawn by public/index.html.
export const hideSplash = () => document.getElementById('splash')?.remove();
