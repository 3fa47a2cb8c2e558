import * as ridingStage from './ridingStage';

export const importRidingStage = async () => ridingStage;
