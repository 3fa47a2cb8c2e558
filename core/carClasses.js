export const CAR_CLASSES = ['hatchback', 'sedan', 'suv'];

export const CLASS_NAMES = { hatchback: 'Hatchback', sedan: 'Sedan', suv: 'SUV' };

export const SEATS = { hatchback: 4, sedan: 4, suv: 6 };
