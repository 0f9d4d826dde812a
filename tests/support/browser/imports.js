import { Buffer } from 'node:buffer';
import { fillField, tapButton } from './test';

export const RATINGS_EXPORT = {
  name: 'ratings.csv',
  text: [
    'Artist,Album,Year,Type,Rating,Date Rated',
    'Joni Mitchell,Blue,1971,LP,90,6/14/25',
    'Portishead,Dummy,1994,LP,78,5/28/25',
  ].join('\n'),
};

export const CONCERT_SPREADSHEET = {
  name: 'Gigs since school.csv',
  text: [
    'Bands,Date,Room,Score,Notes',
    '"Wilco, Low",10/5/2012,Riviera Theatre,4,Front row',
    '宇多田ヒカル,2/7/2015,Metro,TBD,',
    'Slowdive,,Metro,5,Lost the ticket',
  ].join('\n'),
};

export async function chooseFile(page, { name, text }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, /^Choose (a|another) file$/),
  ]);
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(text),
  });
}

/** Answers the questions about CONCERT_SPREADSHEET. */
export async function answerConcertQuestions(page) {
  await tapButton(page, 'Rated out of 5');
  await tapButton(page, 'Month, then day');
  await tapButton(page, 'Commas separate performers');
  await fillField(page, 'City', 'Chicago');
}
