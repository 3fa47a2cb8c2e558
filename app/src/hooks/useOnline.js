import { useConnectionStore } from '../store/connectionStore';

export const useOnline = () => useConnectionStore((state) => state.online);
