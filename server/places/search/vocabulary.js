// What riders' words mean, beyond their spelling. Model-written.

const list = (text) => text.trim().split(/\s+/);

/** Words that riders put around a name. They may match, but count for almost nothing. */
export const FILLER_WORDS = list(`
  the of and at in on to from for by near nearby nr opp opposite behind beside next outside front side ke ka ki paas pass
  please pls want going jana hai chalo go take me drop pickup no number flat floor plot exit entrance platform arrival arrivals departure
  departures area india maharashtra karnataka telangana tamilnadu haryana ncr sri shri shree dr
`);

/** Words that many names share, and so say little about which place is meant. */
export const COMMON_WORDS = list(`
  railway station metro bus stand stop depot terminus terminal junction airport international domestic road street
  marg salai lane avenue nagar colony layout vihar enclave extension sector phase block stage cross main circle chowk
  naka more mor signal flyover gate east west north south new old city town village mall market bazaar hospital hotel college
  university institute school campus temple church stadium park garden gardens beach lake complex centre tower towers
  building house apartment apartments society office it tech business
`);

/** Common words that say what sort of place is wanted: "saket mall" is a mall before it is Saket. */
export const CATEGORY_WORDS = list('hospital mall hotel college university temple stadium beach');

/** How the names of villages end. */
export const VILLAGE_ENDINGS = list(`
  pur pura puram puri abad ganj wadi gaon halli anahalli enahalli palya sandra kere pally guda gutta pet pettai pakkam
  bakkam vakkam ambakkam palayam
`);

/** Words that follow a village's name, and that riders leave out. */
export const VILLAGE_WORDS = list('kalan khurd khas village gaon border');

/** Endings that thousands of names share. */
export const NAME_ENDINGS = [...list('nagar nagara colony layout vihar'), ...VILLAGE_ENDINGS];

/** A road is long, and is often named after the place that it leads to. */
export const ROAD_WORDS = list('road rd salai marg highway expressway');

/** Sorts of place that open branches under one name. */
export const CHAIN_WORDS = list('hospital university');

/** What any locality or campus has one of, named after it: "Konanakunte Police Station". */
export const FIXTURE_WORDS = list(`
  police post playground ground club hostel annexe quarters crossing xing bridge bypass border check checkpost gaon
`);

/** Where buses end is seldom at the small train stop of the same name. */
export const TERMINUS_WORDS = list('terminus terminal junction stand stop');

/** After a town's name, these make it the name of all its villages: "Anekal Taluk". */
export const DISTRICT_WORDS = list('taluk taluku taluka tehsil mandal district dist');

/** Each entry is a typed word, then the words that it may also stand for. */
export const OTHER_READINGS = `
  stn station; sta station; rly railway; rlwy railway; rail railway; rs railway; train railway; local railway
  jn junction station; jct junction station; jnc junction station; junction station; terminus terminal station
  terminal terminus; term terminal; st street station; saint st; rd road; marg road; salai road; ngr nagar
  stand station terminus terminal depot; stop stand station terminus terminal depot; depot stand station terminus
  adda stand station terminal; busstand bus; busstop bus; isbt bus; subway metro; intl international
  arpt airport; flight airport; hosp hospital; aspatal hospital; clg college; univ university; uni university
  mandir temple; kovil temple; koil temple; gudi temple; temple mandir; mosque masjid; bazaar market; market bazaar
  center centre; centre center; ext extension; extn extension; sec sector; sect sector; ph phase; blk block
  cantt cantonment; cant cantonment; mkt market; natl national; pt point; ave avenue; apt apartments; apts apartments; govt government; embassy consulate; visa consulate
  tech it business; it tech business; techpark park; ground stadium; garden gardens; e east; w west; x cross; cross x
  bombay mumbai; bambai mumbai; bangalore bengaluru; banglore bengaluru; bengaluru bangalore; blr bengaluru
  blore bengaluru; madras chennai; chennai madras; calcutta kolkata; kolkata calcutta; mumbai bombay; hyd hyderabad
  gurgaon gurugram; ggn gurugram; dilli delhi; mysore mysuru
  one 1; two 2; three 3; four 4; five 5; first 1; second 2; third 3; fourth 4; fifth 5; i 1; ii 2; iii 3; iv 4; v 5
`
  .trim()
  .split(/[;\n]/)
  .map(list);

/** Words that ask for a kind of place. The first kind that a query names wins: "airport metro" is a metro station. */
export const KIND_WORDS = {
  metro: list('metro subway'),
  bus: list('bus busstand busstop isbt depot'),
  station: list('railway station stn rly rlwy train'),
  airport: list('airport arpt flight'),
};

export const TRAIN_WORDS = [...KIND_WORDS.station, ...KIND_WORDS.metro];

/** A railway line cuts a suburb in two, and its station has a way out to each half. */
export const SIDE_WORDS = list('east west e w');

/** Hindi and Marathi words whose English form is too far from their transliteration. */
export const DEVANAGARI_WORDS = new Map(
  `
  स्टेशन station; स्थानक station; रेलवे railway; रेल्वे railway; जंक्शन junction; टर्मिनल terminal; टर्मिनस terminus
  एयरपोर्ट airport; एअरपोर्ट airport; विमानतळ airport; हवाई airport; हवाईअड्डा airport; अड्डा stand; अड्डे stand
  बस bus; स्टैंड stand; अस्पताल hospital; हॉस्पिटल hospital; रुग्णालय hospital; मॉल mall; रोड road; होटल hotel
  पूर्व east; ईस्ट east; पश्चिम west; वेस्ट west; साउथ south; सेक्टर sector; सिटी city; सेंट्रल central; नई new; न्यू new
  गेट gate; गेटवे gateway; ऑफ of; प्लेस place; कनॉट connaught; बीच beach; ड्राइव drive; मरीन marine; पॉइंट point
  मार्केट market; कॉलोनी colony; कॉलेज college; यूनिवर्सिटी university; विश्वविद्यालय university; स्टेडियम stadium
  चर्चगेट churchgate; लोअर lower; ग्रेटर greater; किला qila; लेक lake; स्ट्रीट street; साइबर cyber; हिल्स hills
  एम्स aiims; आईआईटी iit; सीएसटी cst; सीएसएमटी csmt; बीकेसी bkc; एमजी mg; आईएसबीटी isbt; गुड़गांव gurgaon; गुड़गाँव gurgaon
  दिल्ली delhi; मुंबई mumbai; बैंगलोर bangalore; हैदराबाद hyderabad; सिकंदराबाद secunderabad; नोएडा noida
  हावड़ा howrah; सियालदह sealdah; लखनऊ lucknow; मैसूर mysore; मेरठ meerut; मसूरी mussoorie
`
    .normalize('NFKC')
    .trim()
    .split(/[;\n]/)
    .map(list),
);
