import type { SeedProvider } from '../seedModel.ts';
import {
  createLongText,
  createNumber,
  createRating,
  createShortText,
  createSingleChoice,
} from '../seedTasks.ts';

export const INSTITUT_DES_LANGUES: SeedProvider = {
  email: 'etudes@institut-des-langues.test',
  profile: { displayName: 'Institut des langues de Lyon', roles: ['provider'] },
  category: 'academic',
  timeZone: 'Europe/Paris',
  projects: [
    {
      title: 'Écrivez-vous comme vous parlez ?',
      description:
        'Une étude sur le français des messages : abréviations, accents et émojis. Il n’y a pas de mauvaise réponse.',
      rewardCents: 280,
      slots: 100,
      estMinutes: 9,
      createdDaysAgo: 5.5,
      deadlineInDays: 19,
      conditions: [{ field: 'language', operator: 'in', value: ['fr'] }],
      tasks: [
        createSingleChoice('Mettez-vous les accents dans vos messages ?', {
          Toujours: 5,
          'Seulement si le clavier les propose': 5,
          Jamais: 1,
        }),
        createShortText('Quelle abréviation utilisez-vous le plus ?', ['mdr', 'stp', 'tkt', 'bcp']),
        createRating('Les fautes vous gênent-elles dans un message ?', 3.2),
      ],
      outcomeCounts: { approved: 3, submitted: 2 },
    },
    {
      title: 'Which language do you count in?',
      description:
        'For people who speak English and at least one of Spanish, French, German, Portuguese or Hindi. We ask which language you use for sums, dreams and arguments.',
      rewardCents: 380,
      slots: 75,
      estMinutes: 11,
      createdDaysAgo: 12,
      deadlineInDays: 22,
      consentText:
        'The Institut des langues de Lyon runs this study. Taking part is voluntary, and you can stop at any time before you submit. We store your answers without your name and publish only group results. Anonymous data may be shared with other researchers.',
      conditions: [
        { field: 'language', operator: 'in', value: ['en'] },
        { field: 'language', operator: 'in', value: ['es', 'fr', 'de', 'pt', 'hi'] },
      ],
      tasks: [
        createSingleChoice('Which language do you count in?', {
          'My first language': 8,
          'The one I use most today': 3,
          'It depends': 3,
        }),
        createNumber('At what age did you start your second language?', { max: 100, typical: [0, 16] }),
        createLongText('Describe something you can only say well in one of your languages.', [
          'Sobremesa: the talk at the table after a meal. English needs a whole sentence.',
          'I can only discuss my job in English, because that’s where I learned the words.',
        ]),
      ],
      outcomeCounts: { approved: 4, submitted: 1 },
    },
  ],
};
