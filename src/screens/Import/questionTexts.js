import { DATE_ORDER_LABELS } from '../../lib/importMessages';

/** For each ImportQuestion `option`, its `title` and the text of an answer. */
export const QUESTION_TEXTS = {
  ratingScale: {
    title: 'What are your ratings out of?',
    formatAnswer: scale => `Rated out of ${scale}`,
  },
  dateOrder: {
    title: 'How are the dates written?',
    formatAnswer: order => DATE_ORDER_LABELS[order],
  },
  splitsAtCommas: {
    title: 'What does a comma mean in a lineup?',
    formatAnswer: splitsAtCommas =>
      splitsAtCommas
        ? 'Commas separate performers'
        : 'Commas are part of a name',
  },
  defaultCity: {
    title: 'Which city were these shows in?',
    formatAnswer: city => `In ${city}`,
  },
};
