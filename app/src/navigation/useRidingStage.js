/* global requestAnimationFrame, cancelAnimationFrame */
import { useEffect } from 'react';
import { create } from 'zustand';
import { importRidingStage } from './importRidingStage';

const useLoaded = create(() => ({ stage: null }));

export const loadRidingStage = async () => useLoaded.setState({ stage: await importRidingStage() });

/** What ridingStage.js exports, or null until it has come. It is fetched while the rider signs in. */
export function useRidingStage() {
  useEffect(() => {
    // After the first screen has been painted.
    const frame = requestAnimationFrame(() => setTimeout(loadRidingStage));
    return () => cancelAnimationFrame(frame);
  }, []);
  return useLoaded(({ stage }) => stage);
}
