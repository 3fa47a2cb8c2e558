import { browserTest } from './support/browserTest.js';
import { expectAccessible } from './support/expectAccessible.js';
import { button, choosePlace, field, openHome, placeRows, radio } from './support/planning.js';
import { saveScreenshot } from './support/saveScreenshot.js';

const HINDI = {
  'Book now': 'अभी बुक करें',
  'Book later': 'बाद के लिए बुक करें',
  Back: 'वापस',
  Close: 'बंद करें',
  Rental: 'रेंटल',
  Outstation: 'आउटस्टेशन',
  Return: 'आना-जाना',
  Drop: 'ड्रॉप',
  Stop: 'स्टॉप',
  'Pick on map': 'नक्शे पर चुनें',
  'Set drop here': 'ड्रॉप यहाँ रखें',
  'Sedan fare details': 'सेडान के किराये का ब्योरा',
  'Drivers can ask': 'ड्राइवर माँग सकते हैं',
  'Add a stop': 'स्टॉप जोड़ें',
  'Choose a time': 'समय चुनें',
  'Exact fare': 'पक्का किराया',
};

const PHONES = {
  phone: {},
  narrow: { viewport: { width: 320, height: 568 } },
  'large text': { viewport: { width: 320, height: 700 }, textScale: 2 },
  Hindi: { language: 'hi' },
  desktop: { viewport: { width: 1280, height: 800 }, hasTouch: false },
};

for (const [name, options] of Object.entries(PHONES)) {
  browserTest(`every planning screen is accessible: ${name}`, async (tools) => {
    const { page } = await openHome(tools, options);
    const say = (english) => (options.language ? HINDI[english] : english);
    const tap = (label) => button(page, say(label)).click();
    const sedanDetails = button(page, say('Sedan fare details'));

    async function check(screen, ready) {
      await ready.waitFor();
      await expectAccessible(page);
      await saveScreenshot(page, `${name} ${screen}`);
    }

    await check('1 home', button(page, say('Book now')));
    await tap('Book now');
    await field(page, say('Drop')).fill('band');
    await check('2 search', placeRows(page).first());
    await tap('Pick on map');
    await check('3 pin', page.getByRole('button', { name: say('Set drop here'), disabled: false }));
    await tap('Back');
    await choosePlace(page, say('Drop'), 'Bandra');
    await check('4 classes', sedanDetails);
    await sedanDetails.click();
    await check('5 fare details', page.getByText(say('Drivers can ask')));
    await tap('Close');
    await tap('Back');

    await radio(page, say('Rental')).click();
    await tap('Book now');
    await page.getByRole('button', { name: say('Add a stop') }).click();
    await choosePlace(page, say('Stop'), 'Juhu');
    await check('6 rental', sedanDetails);
    await tap('Back');

    await radio(page, say('Outstation')).click();
    await tap('Book later');
    await choosePlace(page, say('Drop'), 'Pune');
    await radio(page, say('Return')).click();
    await check('7 outstation', sedanDetails);
    await tap('Choose a time');
    await check('8 schedule', page.getByText(say('Exact fare')));
  });
}
