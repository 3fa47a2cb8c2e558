import escapeHtml from 'escape-html';

const WORDS = {
  en: {
    title: 'Delete your City Cab account',
    steps: [
      'Open City Cab in this browser or on your phone, and sign in with your mobile number.',
      'Open the menu, then Profile, then Delete account.',
    ],
    erased:
      'Your name, number, e-mail, contacts, wallet links, saved places, comments and the places of your trips are erased at once. Rides booked ahead are cancelled. Finish any ride and pay for it first.',
    open: 'Open City Cab',
    kept: 'The dates and amounts of trips and payments, and tax invoices already issued, are kept.',
    helpline: 'If you no longer have that number, call',
  },
  hi: {
    title: 'अपना City Cab खाता मिटाएँ',
    steps: [
      'इस ब्राउज़र में या अपने फ़ोन पर City Cab खोलें और अपने मोबाइल नंबर से साइन इन करें।',
      'मेन्यू खोलें, फिर प्रोफ़ाइल, फिर “खाता मिटाएँ”।',
    ],
    erased:
      'आपका नाम, नंबर, ई-मेल, संपर्क, वॉलेट के लिंक, सहेजी जगहें, टिप्पणियाँ और यात्राओं की जगहें तुरंत मिट जाती हैं। पहले से बुक राइड रद्द हो जाती हैं। चल रही राइड पहले पूरी करें और उसका भुगतान करें।',
    open: 'City Cab खोलें',
    kept: 'यात्राओं और भुगतानों की तारीखें और रकम, और जारी हो चुके टैक्स इनवॉइस रखे जाते हैं।',
    helpline: 'वह नंबर अब आपके पास न हो तो कॉल करें:',
  },
};

const sectionIn = ([lang, words], { helpline }) => `<section lang="${lang}">
<h1>${words.title}</h1>
<ol>${words.steps.map((step) => `<li>${step}</li>`).join('')}</ol>
<a href="/">${words.open}</a>
<p>${words.erased}</p>
<p>${words.kept}</p>
${helpline ? `<p>${words.helpline} <strong>${escapeHtml(helpline)}</strong></p>` : ''}
</section>`;

/** The page that an app store's listing points to. The deleting itself is done in the app, on the web too. */
export const writeDeletionPage = (company) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${WORDS.en.title}</title>
<style>
body { max-width: 36rem; margin: auto; padding: 1rem; font: 1rem/1.6 system-ui, sans-serif; color: #0d1b1e }
h1 { margin-top: 2rem; font-size: 1.5rem; line-height: 1.3; color: #235495 }
a { display: block; padding: 0.9rem; border-radius: 2rem; background: #2f70c7; color: #fff; font-weight: 700; text-align: center; text-decoration: none }
</style>
<main>
${Object.entries(WORDS)
  .map((language) => sectionIn(language, company))
  .join('\n')}
<p>${escapeHtml(company.name ?? '')}</p>
</main>
</html>`;
