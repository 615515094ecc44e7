/** In the order of the test. A balance score is the number of them that were held. */
export const STANCES = ['feetTogether', 'semiTandem', 'tandem'] as const;

export type Stance = (typeof STANCES)[number];
