export const sample = {
  title: 'The Maple Street Post',
  clubTitle: 'The Chalk Bag',
  clubHeadline: 'Juniors Reach the Top',
  editionTitle: 'Ruth at Eighty',
  editionHeadline: 'With Love from All of Us',
  cat: {
    authorName: 'Maya',
    headline: 'Missing Cat Found Among the Towels',
    body: 'For three days we put up posters, rattled biscuit tins and called under every parked car in the street. On Thursday Mum opened the linen cupboard, and there was Biscuit, asleep on the guest towels.\nHe has gained weight. The neighbours at number twelve now admit that a ginger gentleman calls on them for breakfast, and answers to Rupert.',
  },
  sheep: {
    authorName: 'Ben',
    headline: 'Short Cut Blocked by Two Hundred Sheep',
    body: 'Dad said the lane behind the farm would save ten minutes. It cost us forty. Theo counted the flock twice and slept all the way to the coast.',
  },
  lighthouse: {
    authorName: 'Grandma Ruth',
    headline: 'Back at the Lighthouse After Fifty Years',
    body: 'The stairs have grown steeper since our honeymoon, and the tea has grown dearer. The view is exactly where we left it. Walter held my hand at the top, he says because of the wind.',
  },
  cake: {
    authorName: 'Grandpa Walter',
    headline: 'Coffee and Walnut Cake',
    ingredients:
      '225 g each of butter, sugar and flour\n4 eggs\n2 tsp baking powder\n1 small cup of strong coffee\nA handful of walnuts',
    body: 'Beat the butter and sugar until pale.\nAdd everything else and stir gently.\nBake for 25 minutes at 180 °C, and tell nobody until it has cooled.',
  },
  letter: {
    headline: 'Theo Loses His First Tooth',
    text: 'In my day the tooth fairy paid sixpence, and we were glad of it. Well done, young man.',
  },
  question: {
    text: 'What did you want to be at ten?',
    answers: ['A vet, but only for horses.', 'The man who drives the dustcart.', 'Eleven.'],
  },
  poll: {
    question: 'Where do we meet this summer?',
    options: ['At the coast', 'In the mountains', 'At Grandma’s'],
  },
};
