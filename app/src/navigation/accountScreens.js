export const signInScreens = {};
export const profileSetupScreens = {};
export const accountScreens = {};
