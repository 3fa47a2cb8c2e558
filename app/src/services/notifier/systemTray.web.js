/** The web build shows every notification as an in-app banner. */
export const systemTray = null;
