export const CAR_CLASSES = ['hatchback', 'sedan', 'suv'];

export const SEATS = { hatchback: 4, sedan: 4, suv: 6 };
