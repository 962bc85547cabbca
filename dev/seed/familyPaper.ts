import { sample } from '../../locales/en/sample';
import type { DemoPaper } from './DemoPaper';

const [RUTH, WALTER] = ['Grandma Ruth', 'Grandpa Walter'];

export const FAMILY_PAPER: DemoPaper = {
  name: 'Home Times',
  kind: 'family',
  publishWeekday: 0,
  editor: 'Maya',
  members: ['Ben', RUTH, WALTER, 'Ilse', 'Sam'],
  portraits: { Maya: 'longHair', Ben: 'beard', [RUTH]: 'bun', [WALTER]: 'flatCap' },
  product: 'plusYearly',
  events: [
    { kind: 'birthday', title: 'Theo', dayCount: 0, yearCount: 7 },
    { kind: 'anniversary', title: 'Ruth and Walter’s wedding day', dayCount: -10, yearCount: 50 },
    { kind: 'event', title: 'Ilse’s school concert', dayCount: 5, yearCount: 0 },
  ],
  weeks: [
    {
      posts: [
        {
          author: 'Sam',
          scenes: ['beach'],
          headline: 'Annual Sea Swim Lasts Eleven Seconds',
          body: 'Three of us went in and three of us came out, considerably faster. Ben claims that his shoulders were under, and has asked for this to be printed.\nGrandma kept time from the beach hut, with a flask and no intention of joining us. Last year’s record of fourteen seconds stands.',
        },
        {
          author: WALTER,
          scenes: ['garden'],
          body: [
            'Dear all,',
            '',
            'the greenhouse is finished.  The instructions promised "an easy',
            'afternoon" and took nine days. It has stood since Tuesday. I have',
            'put the two spare screws in a labelled jar, in case the reason for',
            'them becomes clear.',
            '',
            'Love,',
            'Walter',
          ].join('\r\n'),
        },
        {
          author: 'Ilse',
          scenes: ['harbour'],
          body: 'copenhagen!! everyone here is tall, calm and on a bicycle 🚲',
        },
        {
          author: RUTH,
          body: 'Capt. Harris from next door has mended the gate. I gave him a jar of plum jam.',
        },
        {
          author: 'Maya',
          headline: 'Welcome to Our Own Newspaper',
          body: 'Grandma asked why she always hears things last. From now on we all hear them on Sunday. Send a photo and a few lines; spelling is not marked.',
        },
      ],
      question: {
        text: 'Which smell takes you straight home?',
        answers: {
          Ben: 'Slightly burnt toast.',
          [RUTH]: 'Tomato leaves in a warm greenhouse.',
          Ilse: 'The cupboard under the stairs. Wellies and shoe polish.',
        },
      },
    },
    {
      posts: [
        {
          author: 'Ben',
          scenes: ['snowman'],
          photoCaptions: ['Gerald, shortly before the sun came out'],
          headline: 'Snowman Wears Grandpa’s Best Hat',
          body: 'Theo and Nia worked from breakfast until their gloves gave out. He is called Gerald, he is taller than Maya, and he faces the road so that he has something to look at.\nThe hat was borrowed without consultation. Its owner came out to complain, and stayed to straighten the scarf.',
        },
        {
          author: 'Maya',
          bylineName: 'Theo',
          headline: 'My Tooth Came Out in an Apple',
          body: 'It did not hurt. I nearly ate it. Now I can drink through a straw with my mouth shut.',
        },
        {
          author: 'Ilse',
          kind: 'photo',
          scenes: ['balloons'],
          headline: 'Worth the Alarm Clock',
          body: 'Ten past five, from the field behind the hostel.',
        },
        {
          author: 'Sam',
          scenes: ['lake', 'crag', 'sheep', 'harbour', 'lighthouse', 'beach'],
          photoCaptions: ['We saw the same duck six times.', 'People who know what they are doing'],
          seriesId: 'weekend-away',
          headline: 'Our weekend away',
          body: 'too many photos sorry',
        },
        {
          author: 'Sam',
          scenes: ['garden', 'cake'],
          photoCaptions: ['', 'The last morning. Ben had two slices.'],
          seriesId: 'weekend-away',
          body: '',
        },
        {
          author: RUTH,
          headline: 'Choir Promotes Me to the Front Row',
          body: 'The conductor says it is because of my voice. Margaret says it is because I am short. I have decided to believe the conductor.',
        },
      ],
      letters: {
        [WALTER]: 'I have reviewed the photograph. The shoulders are dry.',
        Ilse: 'Next year I am coming home for this, to hold the towels.',
      },
      question: {
        text: 'What is the best advice you ever ignored?',
        answers: {
          Maya: 'Do not cut your own fringe.',
          [WALTER]: 'Read the instructions first.',
          Sam: 'Take a coat.',
        },
      },
    },
    {
      posts: [
        { ...sample.cat, author: 'Maya', scenes: ['cat'], isPinned: true },
        { ...sample.sheep, author: 'Ben', scenes: ['sheep'] },
        { ...sample.lighthouse, author: RUTH, scenes: ['lighthouse'] },
        { ...sample.cake, author: WALTER, kind: 'recipe', scenes: ['cake'] },
        {
          author: 'Ilse',
          body: 'passed my driving test lol 🚗 third time lucky',
        },
        {
          author: 'Sam',
          headline: '𝗖𝗮𝗺𝗽𝗶𝗻𝗴 list',
          body: 'Bring:\n- a sleeping bag, the warm one\n- a torch\n- _real_ coffee\n\n*Do not* let Ben pack the tent. Directions: www.example.org/campsite',
        },
      ],
      letters: {
        [RUTH]: 'Gerald wears it better than Walter ever did.',
        Sam: 'Has anyone told him about the forecast?',
      },
      question: {
        text: sample.question.text,
        answers: {
          Maya: 'A vet, but only for horses.',
          Ben: 'The man who drives the dustcart.',
          [RUTH]: 'Eleven.',
        },
      },
      poll: { ...sample.poll, votes: { Maya: 0, Ben: 0, Ilse: 1, Sam: 0, [RUTH]: 2, [WALTER]: 2 } },
    },
    {
      posts: [
        {
          author: 'Maya',
          scenes: ['birthday'],
          headline: 'Theo Turns Seven, Twice',
          body: 'He missed a candle, so we had to sing the whole song again.',
        },
        {
          author: 'Ben',
          scenes: ['garden'],
          body: "Hi everyone! The sunflower is now taller than Grandpa. He measures it every morning - it's 6'2\" and counting...",
        },
      ],
      poll: {
        question: 'What is for Sunday lunch?',
        options: ['A roast', 'Sam’s curry'],
        votes: { Ben: 1 },
      },
    },
  ],
};
