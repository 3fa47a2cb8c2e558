import { createStore } from 'zustand/vanilla';
import { systemTray } from './systemTray';

/** The notification that the app shows by itself, when the system's tray cannot. */
export const bannerStore = createStore(() => ({ banner: null }));
export const dismissBanner = () => bannerStore.setState({ banner: null });

let handleOpen = null;
// A tap that launched the app arrives before there is a screen to open.
let waitingTap = null;

export function openNotification(data) {
  dismissBanner();
  if (handleOpen) handleOpen(data);
  else waitingTap = data;
}

systemTray?.listen(openNotification);

export const Notifier = {
  /** Raises an on-device notification. `data` holds strings, and is what the `onOpen` handler receives. */
  async show(title, body, data = {}) {
    const notification = { title, body, data };
    const isInTray = await systemTray?.show(notification).catch((error) => {
      console.warn('The system refused a notification, so it is shown in the app.', error);
    });
    if (!isInTray) bannerStore.setState({ banner: notification });
  },

  /** Sets the handler of taps on a notification, and returns a function that removes it. */
  onOpen(handler) {
    handleOpen = handler;
    if (waitingTap) handler(waitingTap);
    waitingTap = null;
    return () => {
      handleOpen = null;
    };
  },

  async clear() {
    waitingTap = null;
    dismissBanner();
    await systemTray?.clear();
  },
};
