/** Questions for friends. */
export const FRIENDS_QUESTIONS = [
  {
    en: 'What was your first impression of the rest of us?',
    de: 'Was war dein erster Eindruck von uns anderen?',
  },
  {
    en: 'Which of our evenings deserves to be a film?',
    de: 'Welcher unserer Abende gehört verfilmt?',
  },
  { en: 'Which song is ours?', de: 'Welches Lied ist unser Lied?' },
  {
    en: 'What job would each of us have on a desert island?',
    de: 'Wer von uns hätte auf einer einsamen Insel welche Aufgabe?',
  },
  {
    en: 'What was our worst idea that turned out well?',
    de: 'Was war unsere schlechteste Idee, die gut ausging?',
  },
  { en: 'Where will we all be in twenty years?', de: 'Wo stecken wir alle in zwanzig Jahren?' },
  {
    en: 'If we opened a shop together, what would it sell?',
    de: 'Wenn wir zusammen einen Laden aufmachen würden: Was gäbe es dort?',
  },
  {
    en: 'What have you borrowed and still not given back?',
    de: 'Was hast du dir geliehen und bis heute nicht zurückgegeben?',
  },
  {
    en: 'Which of our old haunts do you miss?',
    de: 'Welchen unserer alten Treffpunkte vermisst du?',
  },
  {
    en: 'What have you learned from one of us?',
    de: 'Was hast du dir von jemandem aus unserer Runde abgeschaut?',
  },
  {
    en: 'What could you talk about for an hour without notes?',
    de: 'Worüber könntest du aus dem Stegreif eine Stunde reden?',
  },
  { en: 'What is your go-to karaoke number?', de: 'Womit trittst du beim Karaoke an?' },
];
