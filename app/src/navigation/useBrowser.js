// A phone has no browser to keep in step with.
export const useBrowser = () => {};
