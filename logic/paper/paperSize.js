const USE_LETTER = 'US CA MX PH PR CL CO CR DO GT NI PA SV VE BZ'.split(' ');

/** The country's usual paper, in points: US Letter or A4. */
export const paperSizeIn = (country) =>
  USE_LETTER.includes(country)
    ? {width: 612, height: 792}
    : {width: 595, height: 842};
