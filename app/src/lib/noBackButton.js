/** Bundled for the web in place of BackHandler (see metro.config.js). */
export default { addEventListener: () => ({ remove() {} }) };
