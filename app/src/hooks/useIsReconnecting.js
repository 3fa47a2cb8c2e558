import { useConnectionStore } from '../store/connectionStore';

/** Whether changes to a ride may be going unheard. A socket can take most of a minute to notice a lost network. */
export const useIsReconnecting = () => useConnectionStore(({ online, socketConnected }) => !online || !socketConnected);
