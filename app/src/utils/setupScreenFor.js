const SETUP_SCREENS = { local: 'ChooseClass', rental: 'RentalSetup', outstation: 'OutstationSetup' };

/** The screen on which a trip of this type gets its car classes and fares. */
export const setupScreenFor = (tripType) => SETUP_SCREENS[tripType];
