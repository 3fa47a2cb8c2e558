import { createContext, useContext, useEffect } from 'react';

export const LeafletContext = createContext(null);

/** Keeps a Leaflet layer on the map for as long as the component is mounted. */
export function useLayer(layer) {
  const map = useContext(LeafletContext);
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
}
